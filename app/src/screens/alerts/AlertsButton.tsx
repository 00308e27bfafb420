export function AlertsButton(): null {
  return null;
}

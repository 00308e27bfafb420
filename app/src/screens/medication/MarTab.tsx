export function MarTab(): null {
  return null;
}

export function DailyCareTab(): null {
  return null;
}

export function CarePlanTab(): null {
  return null;
}

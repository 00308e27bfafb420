export function IncidentsTab(): null {
  return null;
}

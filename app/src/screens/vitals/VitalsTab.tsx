export function VitalsTab(): null {
  return null;
}

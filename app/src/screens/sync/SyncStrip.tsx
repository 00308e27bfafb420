export function SyncStrip(): null {
  return null;
}

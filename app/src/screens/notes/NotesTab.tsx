export function NotesTab(): null {
  return null;
}

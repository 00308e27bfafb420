export function MessagesButton(): null {
  return null;
}

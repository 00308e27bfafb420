export function ApprovalsScreen(): null {
  return null;
}

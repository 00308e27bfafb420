/** How long a step may take. It outlasts the app's longest pause between tries, and not its poll of charts. */
export const PATIENCE_MS = 45_000;

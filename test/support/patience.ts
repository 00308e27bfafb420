/** How long a step may take. It outlasts the app's longest pause between tries. */
export const PATIENCE_MS = 45_000;

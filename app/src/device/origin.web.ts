/** The browser build talks to the server that it came from. */
export const fixedServerUrl: string | null = window.location.origin;

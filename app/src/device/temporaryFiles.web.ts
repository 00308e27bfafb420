/** A browser makes no copies. */
export const clearTemporaryFiles = (): Promise<void> => Promise.resolve();

/** A phone is told its operator's server by the person who sets it up. */
export const fixedServerUrl: string | null = null;

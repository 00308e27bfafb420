export async function addControlledDrugs(): Promise<void> {}

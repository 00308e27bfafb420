export async function addMedication(): Promise<void> {}

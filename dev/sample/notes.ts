export async function addNotes(): Promise<void> {}

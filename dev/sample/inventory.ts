export async function addInventory(): Promise<void> {}

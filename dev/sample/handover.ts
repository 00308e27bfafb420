export async function addHandover(): Promise<void> {}

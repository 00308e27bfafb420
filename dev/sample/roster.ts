export async function addRoster(): Promise<void> {}

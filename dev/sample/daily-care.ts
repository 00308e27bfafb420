export async function addDailyCare(): Promise<void> {}

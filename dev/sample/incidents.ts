export async function addIncidents(): Promise<void> {}

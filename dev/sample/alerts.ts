export async function addAlerts(): Promise<void> {}

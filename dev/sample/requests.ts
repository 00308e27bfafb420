export async function addRequests(): Promise<void> {}

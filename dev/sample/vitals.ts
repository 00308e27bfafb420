export async function addVitals(): Promise<void> {}

export async function addCarePlans(): Promise<void> {}

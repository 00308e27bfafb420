export async function addEnquiries(): Promise<void> {}

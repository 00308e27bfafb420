export async function addPayslips(): Promise<void> {}

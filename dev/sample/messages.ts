export async function addMessages(): Promise<void> {}

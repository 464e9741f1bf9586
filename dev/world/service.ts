export async function startWorld(): Promise<void> {}

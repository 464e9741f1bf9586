export async function seedCalls(..._args: unknown[]): Promise<void> {}

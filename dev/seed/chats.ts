export async function seedChats(..._args: unknown[]): Promise<void> {}

export async function seedConversations(..._args: unknown[]): Promise<void> {}

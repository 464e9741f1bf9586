export async function startMediaServer(): Promise<void> {}

export async function startChannelStandIns(): Promise<void> {}

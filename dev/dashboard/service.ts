export async function startDashboardPage(): Promise<void> {}

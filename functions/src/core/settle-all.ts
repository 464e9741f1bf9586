/** Lets every task finish before failing: work that outlives a function may never complete. */
export async function settleAll(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

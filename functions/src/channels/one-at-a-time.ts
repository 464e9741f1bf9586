/** Runs the jobs of one key in turn, and those of different keys side by side. */
export function oneAtATime(): <Result>(key: string, job: () => Promise<Result>) => Promise<Result> {
  const lastJobs = new Map<string, Promise<unknown>>();
  return async (key, job) => {
    const result = (lastJobs.get(key) ?? Promise.resolve()).then(job, job);
    lastJobs.set(key, result);
    try {
      return await result;
    } finally {
      if (lastJobs.get(key) === result) lastJobs.delete(key);
    }
  };
}

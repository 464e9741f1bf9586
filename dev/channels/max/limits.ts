/** A refusal in the Bot API's own form. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

/** Refuses a key's request once it has made `most` of them within a second. */
export function perSecond(most: number): (key: string) => void {
  const times = new Map<string, number[]>();
  return (key) => {
    const recent = (times.get(key) ?? []).filter((at) => at > Date.now() - 1000);
    if (recent.length >= most) throw new ApiError(429, 'too.many.requests');
    times.set(key, [...recent, Date.now()]);
  };
}

/** Calls a route of a `jsonServer`. */
export async function post<Output>(
  url: string,
  input: object,
  signal?: AbortSignal,
): Promise<Output> {
  const response = await fetch(url, { method: 'POST', body: JSON.stringify(input), signal });
  if (!response.ok) throw new Error(await response.text());
  return (await response.json()) as Output;
}

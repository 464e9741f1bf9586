export class TooLargeError extends Error {
  constructor(maxBytes: number) {
    super(`Larger than ${maxBytes} bytes`);
  }
}

/** Collects a stream, and stops reading as soon as it outgrows the limit. */
export async function readUpTo(
  stream: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > maxBytes) throw new TooLargeError(maxBytes);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

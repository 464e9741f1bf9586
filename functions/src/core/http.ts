import {
  onRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { idSchema } from '@schemas/document';
import { readUpTo, TooLargeError } from './read-up-to';

/** The error that a public endpoint throws when the answer is no. */
export class HttpRefusal extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 405 | 409 | 413 | 429 | 503,
    reason: string,
  ) {
    super(reason);
  }
}

export interface PublicRequest {
  /** From `?company=`. Well formed, but not yet known to exist. */
  companyId: string;
  body: Buffer;
  header(name: string): string | undefined;
  setResponseHeader(name: string, value: string): void;
}

/** The platform reads a body only when it knows the content type. */
async function bodyOf(request: Request, maxBytes: number): Promise<Buffer> {
  try {
    const { rawBody } = request;
    return await readUpTo(
      rawBody ? [rawBody] : request.iterator({ destroyOnReturn: false }),
      maxBytes,
    );
  } catch (error) {
    throw error instanceof TooLargeError ? new HttpRefusal(413, error.message) : error;
  }
}

/** Checks a JSON body, whatever content type it came with. */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  body: Buffer | string,
): z.output<Schema> {
  let json: unknown;
  try {
    // JSON can spell half a character, which Firestore cannot store.
    json = JSON.parse(body.toString(), (_key, value: unknown) =>
      typeof value === 'string' ? value.replace(/\p{Cs}/gu, '\uFFFD') : value,
    );
  } catch {
    throw new HttpRefusal(400, 'The body is not JSON');
  }
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new HttpRefusal(400, `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/**
 * A POST endpoint that anyone can reach. It answers 200 only once the handler has finished,
 * and 500 for an unexpected failure, so that the sender tries again.
 */
export function publicEndpoint(
  { maxBytes, ...options }: HttpsOptions & { maxBytes: number },
  handle: (request: PublicRequest) => Promise<object | void>,
): HttpsFunction {
  return onRequest({ invoker: 'public', cors: false, ...options }, async (request, response) => {
    try {
      if (request.method !== 'POST') {
        response.set('Allow', 'POST');
        throw new HttpRefusal(405, 'Use POST');
      }
      const companyId = idSchema.safeParse(request.query.company).data;
      if (!companyId) throw new HttpRefusal(400, 'The address needs ?company=');
      const answer = await handle({
        companyId,
        body: await bodyOf(request, maxBytes),
        header: (name) => request.get(name),
        setResponseHeader: (name, value) => void response.set(name, value),
      });
      response.json(answer ?? { ok: true });
    } catch (error) {
      if (error instanceof HttpRefusal) {
        if (error.status >= 429) response.set('Retry-After', '10');
        response.status(error.status).json({ error: error.message });
      } else {
        logger.error('A public request failed', error);
        response.status(500).json({ error: 'Try again' });
      }
    }
  });
}

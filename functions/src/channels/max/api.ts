import type { z } from 'zod';
import { ChannelError } from '../channel-error';
import { dialHttp, type HttpAnswer, type HttpCall } from '../net/dial-http';
import type { ChannelParts } from '../parts';

function failureOf({ status, body }: HttpAnswer): Error {
  const detail = `${status} ${body.toString('utf8', 0, 300)}`;
  const isBusy = status === 429 || status === 503 || detail.includes('attachment.not.ready');
  if (isBusy) return new ChannelError('unreachable', detail);
  if (status === 401) return new ChannelError('credentials', detail);
  if (status === 403) return new ChannelError('blocked', detail);
  if (status === 413) return new ChannelError('too-large', detail);
  // After any other server error the message may have gone out all the same.
  return status < 500 ? new ChannelError('refused', detail) : new Error(detail);
}

/** A request to any host of MAX: its API, or an upload or download address that it gave. */
export async function dialMax(
  { dial, max }: ChannelParts,
  call: Pick<HttpCall, 'url'> & Partial<HttpCall>,
): Promise<HttpAnswer> {
  const limits = { maxBytes: 1024 * 1024, timeoutMs: 90_000 };
  const answer = await dialHttp(dial, { ...limits, ...call, ca: await max.ca() });
  if (answer.status !== 200) throw failureOf(answer);
  return answer;
}

export type BotApi = <Answer extends z.ZodType>(
  request: `${'GET' | 'POST' | 'DELETE'} /${string}`,
  answer: Answer,
  input?: { query?: Record<string, string>; body?: object },
) => Promise<z.output<Answer>>;

export function botApi(parts: ChannelParts, token: string): BotApi {
  return async (request, answer, { query, body } = {}) => {
    const [method, path] = request.split(' ') as [string, string];
    const url = new URL(path, parts.max.url);
    url.search = new URLSearchParams(query).toString();
    const response = await dialMax(parts, {
      url: url.href,
      method,
      headers: { Authorization: token, ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      timeoutMs: 30_000,
    });
    return answer.parse(JSON.parse(response.body.toString()));
  };
}

import type { VisitorRequests } from '@schemas/web-chat';
import type { Saved } from './saved';

const TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 600_000;

/** The server answered, and the answer was no. */
export class ApiError extends Error {
  constructor(readonly status: number) {
    super(`The chat server answered ${status}`);
  }
}

export type Api = <Name extends keyof VisitorRequests>(
  name: Name,
  input: VisitorRequests[Name][0],
  files?: File[],
) => Promise<VisitorRequests[Name][1]>;

export function createApi(url: string, saved: Saved): Api {
  const post: Api = async (name, input, files = []) => {
    const listed = files.map(({ name, type, size }) => ({ name, type, size }));
    const request = JSON.stringify({
      ...input,
      do: name,
      token: saved.get('token'),
      files: listed,
    });
    const body =
      files.length > 0 ? new Blob([request, '\n', ...files], { type: 'text/plain' }) : request;

    const response = await fetch(url, {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(files.length > 0 ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
    });
    if (response.status === 401) saved.set('token', '');
    if (!response.ok) throw new ApiError(response.status);
    return response.json();
  };

  return async (name, input, files) => {
    if (!saved.get('token')) {
      const { token } = await post('start', {});
      saved.set('token', saved.get('token') || token);
    }
    return post(name, input, files);
  };
}

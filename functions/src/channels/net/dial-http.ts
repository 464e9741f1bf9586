import { once } from 'node:events';
import { isIP, type Socket } from 'node:net';
import { connect as connectTls, rootCertificates } from 'node:tls';
import type { RequestInit } from 'undici';
import { readUpTo } from '../../core/read-up-to';
import { connectionError } from '../channel-error';
import type { Dialer } from './dialer';

export interface HttpCall extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  url: string;
  /** PEM of an authority to trust beside the usual ones, for this call alone. */
  ca?: string;
  maxBytes: number;
  timeoutMs: number;
}

export interface HttpAnswer {
  status: number;
  contentType: string;
  body: Buffer;
}

export function trusting(ca?: string | null): { ca?: string[] } {
  return ca ? { ca: [...rootCertificates, ca] } : {};
}

/** One HTTP request whose every connection, also after a redirect, comes from the dialer. */
export async function dialHttp(
  dial: Dialer,
  { url, ca, maxBytes, timeoutMs, method = 'GET', ...request }: HttpCall,
): Promise<HttpAnswer> {
  // Loaded on first use, as the mail libraries are: every function pays for what loads at start.
  const { Agent, fetch } = await import('undici');
  const signal = AbortSignal.timeout(timeoutMs);

  async function open(host: string, port: string, encrypted: boolean): Promise<Socket> {
    const socket = await dial({ host, port: Number(port) || (encrypted ? 443 : 80), encrypted });
    if (!encrypted) return socket;
    try {
      const servername = isIP(host) ? undefined : host;
      const secured = connectTls({ socket, host, servername, ...trusting(ca) });
      await once(secured, 'secureConnect', { signal });
      return secured;
    } catch (error) {
      socket.destroy();
      throw error;
    }
  }

  const dispatcher = new Agent({
    connect: ({ hostname, port, protocol }, done) =>
      void open(hostname, port, protocol === 'https:').then(
        (socket) => done(null, socket),
        (error: unknown) => done(connectionError(error), null),
      ),
  });

  try {
    // Only a download is followed elsewhere: a message goes where it was addressed.
    const redirect = method === 'GET' ? 'follow' : 'manual';
    const response = await fetch(url, { ...request, method, redirect, dispatcher, signal });
    return {
      status: response.status,
      contentType: response.headers.get('content-type')?.split(';')[0] ?? '',
      body: await readUpTo(response.body ?? [], maxBytes),
    };
  } catch (error) {
    const cause = error instanceof TypeError ? error.cause : null;
    throw cause instanceof Error ? cause : error;
  } finally {
    await dispatcher.destroy();
  }
}

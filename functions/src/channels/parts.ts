import { defineString, projectID } from 'firebase-functions/params';
import { createDialer, isPublicTls, type Dialer } from './net/dialer';

export interface ChannelParts {
  dial: Dialer;
  /** The Bot API's address, and the PEM of an authority that is trusted for MAX alone. */
  max: { url: string; ca: () => Promise<string> };
  /** Where the outside world reaches the functions. */
  functionsUrl: () => string;
  /** The pauses before each new try of a send that the provider certainly did not accept. */
  retryDelaysMs: number[];
}

export function releaseChannelParts(): ChannelParts {
  const maxCa = defineString('OFFHOOK_MAX_CA', {
    description: 'PEM of the authority that signs the certificates of MAX',
    default: '',
  });
  return {
    dial: createDialer(isPublicTls),
    max: { url: 'https://platform-api2.max.ru', ca: () => Promise.resolve(maxCa.value()) },
    functionsUrl: () =>
      `https://${process.env.OFFHOOK_REGION}-${projectID.value()}.cloudfunctions.net`,
    retryDelaysMs: [1000, 2000, 4000, 8000, 15_000, 30_000, 60_000],
  };
}

export function endpointUrl(
  { functionsUrl }: ChannelParts,
  name: 'emailWebhook' | 'maxWebhook' | 'webChat',
  companyId: string,
): string {
  return `${functionsUrl()}/${name}?company=${companyId}`;
}

import { createDialer } from '../../functions/src/channels/net/dialer';
import type { ChannelParts } from '../../functions/src/channels/parts';
import { functionsUrl, HOST, urlOf, type Ports } from '../stack/addresses';
import { standInCertificate } from './outside';

export const loopbackDialer = createDialer((address) => address === HOST || address === '::1');

export function devChannelParts(ports: Ports): ChannelParts {
  return {
    dial: loopbackDialer,
    max: { url: urlOf(ports.max, 'https'), ca: () => standInCertificate(ports) },
    functionsUrl: () => functionsUrl(ports),
    retryDelaysMs: [200, 400, 800],
  };
}

import type { ServerParts } from '../functions/src/core/server';
import { devChannelParts } from './channels/parts';
import { localServerMediaStore } from './media/server-media-store';
import { localPushSender } from './push/push-sender';
import type { Ports } from './stack/addresses';

export function devServerParts(ports: Ports): ServerParts {
  return {
    push: localPushSender(ports),
    media: localServerMediaStore(ports),
    ...devChannelParts(ports),
  };
}

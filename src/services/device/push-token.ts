import type { PushGateway } from '@/platform/push-gateway';
import { createSerial } from '@/utils/serial';
import { within } from '@/utils/within';

const ANSWER_WITHIN_MS = 60_000;

export interface PushToken {
  /** Null in a release with no gateway. */
  obtain(): Promise<string | null>;
  revoke(): Promise<void>;
}

/** One request at a time, or a slow sign-out would revoke the token of the next sign-in. */
export function createPushToken(
  gateway: Pick<PushGateway, 'register' | 'unregister'> | null,
): PushToken {
  if (!gateway) return { obtain: () => Promise.resolve(null), revoke: () => Promise.resolve() };
  const inTurn = createSerial();
  return {
    obtain: () => inTurn(() => within(ANSWER_WITHIN_MS, gateway.register())),
    revoke: () => inTurn(() => within(ANSWER_WITHIN_MS, gateway.unregister())),
  };
}

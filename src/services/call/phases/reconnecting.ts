import type { Phase } from '../state';
import { inTransit } from './in-transit';

/** Digits and a transfer would be lost. A hold is kept, and takes effect when the call is back. */
export const reconnecting: Phase = (call, wish) =>
  wish.type === 'hold' ? ['setHeld', call.id, wish.on] : inTransit(call, wish);

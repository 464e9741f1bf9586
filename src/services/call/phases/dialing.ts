import type { Phase } from '../state';
import { inTransit } from './in-transit';

/** Outgoing and unanswered. Some menus ask for digits before they answer. */
export const dialing: Phase = (call, wish) =>
  wish.type === 'digit' && call.phase === 'early-media'
    ? ['sendDigits', call.id, wish.digit]
    : inTransit(call, wish);

import type { Phase } from '../state';
import { reconnecting } from './reconnecting';

/** A held call carries no audio, so it carries no digits either. */
export const connected: Phase = (call, wish) => {
  const { id, held, extension } = call;
  switch (wish.type) {
    case 'digit':
      return held ? null : ['sendDigits', id, wish.digit];
    case 'send-extension':
      return held || !extension ? null : ['sendDigits', id, extension];
    case 'transfer':
      return ['transfer', id, wish.number];
    default:
      return reconnecting(call, wish);
  }
};

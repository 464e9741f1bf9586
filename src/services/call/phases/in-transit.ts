import type { Phase } from '../state';

/** Answered but not connected yet, or being transferred: it can only be muted or ended. */
export const inTransit: Phase = ({ id }, wish) => {
  if (wish.type === 'mute') return ['setMuted', id, wish.on];
  return wish.type === 'hang-up' ? ['hangUp', id] : null;
};

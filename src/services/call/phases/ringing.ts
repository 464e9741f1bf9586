import type { Phase } from '../state';

/** Known by push or offered by INVITE. The engine keeps an answer that comes before the INVITE. */
export const ringing: Phase = ({ id }, wish) => {
  if (wish.type === 'answer') return ['answer', id];
  return wish.type === 'hang-up' ? ['hangUp', id] : null;
};

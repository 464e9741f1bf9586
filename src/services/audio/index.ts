import type { Account } from '../session/account';

export type Audio = object;

export function startAudio(_account: Account): Audio {
  return {};
}

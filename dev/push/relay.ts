import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Push } from '@schemas/push';
import type { StackContext } from '../stack/context';
import { listen } from '../stack/listen';
import { jsonServer } from '../world/json-server';

/** A phone that comes back later than this must not ring for a call that is long over. */
const CALL_LIFETIME_MS = 30_000;
const MAX_WAITING = 100;
/** Shorter than any client's own time limit. */
const POLL_MS = 25_000;

export interface Parcel {
  serial: number;
  sentAt: number;
  push: Push;
}

const isFresh = ({ push, sentAt }: Parcel): boolean =>
  push.type !== 'call' || Date.now() - sentAt < CALL_LIFETIME_MS;

/** Plays the push vendor: it issues tokens and keeps each phone's pushes until they are taken. */
export function startPushRelay(context: StackContext): Promise<void> {
  const mailboxes = new Map<string, Parcel[]>();
  const changes = new EventEmitter();
  let serial = 0;

  const server = jsonServer({
    register({ token }: { token: string | null }): string {
      if (token && mailboxes.has(token)) return token;
      const issued = randomUUID();
      mailboxes.set(issued, []);
      return issued;
    },

    unregister({ token }: { token: string }): void {
      if (mailboxes.delete(token)) changes.emit(token);
    },

    send({ token, push }: { token: string; push: Push }): 'sent' | 'gone' {
      const waiting = mailboxes.get(token);
      if (!waiting) return 'gone';
      const parcel = { serial: ++serial, sentAt: Date.now(), push };
      mailboxes.set(token, [...waiting, parcel].slice(-MAX_WAITING));
      changes.emit(token);
      return 'sent';
    },

    /** Drops what the phone has `taken`, and waits for more. Null: the token is revoked. */
    async receive({ token, taken }: { token: string; taken: number }, gone) {
      const rest = mailboxes.get(token)?.filter((it) => it.serial > taken && isFresh(it));
      if (rest) mailboxes.set(token, rest);
      if (rest?.length === 0) {
        const timer = setTimeout(() => changes.emit(token), POLL_MS);
        await once(changes, token, { signal: gone }).finally(() => clearTimeout(timer));
      }
      return mailboxes.get(token) ?? null;
    },
  });
  return listen(context, server, context.ports.push);
}

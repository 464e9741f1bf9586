import type { PbxEvent } from '@schemas/pbx-event';
import type { CallPush } from '@schemas/push';
import { collection } from '../core/documents';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { pushToUser } from '../push/push-to-user';
import { addPbxEvent, addSharedEvent, concernsEveryone } from './facts';
import { settleLeg, updateShared, usersOf } from './records';

/** A deactivated employee counts too: their last call must end, and callers must not vanish. */
async function findUserId(
  { db }: Server,
  companyId: string,
  extension: string,
): Promise<string | undefined> {
  const holders = collection(db, 'users')
    .where('companyId', '==', companyId)
    .where('extension', '==', extension);
  return (await holders.limit(1).get()).docs[0]?.id;
}

/** Tells the phones first, since a caller is waiting, and then brings the records up to date. */
export async function takePbxEvent(
  server: Server,
  companyId: string,
  received: PbxEvent,
): Promise<void> {
  const { db } = server;
  const now = Date.now();
  const event = { ...received, at: received.at ?? now };
  const { callId, extension, from } = event;
  const call = { companyId, callId };

  // A phone judges a push's age, and the server's clock is the one to trust for that.
  const push = (userId: string, news: CallPush['event']): Promise<void> =>
    pushToUser(server, userId, () => ({
      type: 'call',
      userId,
      event: news,
      callId,
      remoteNumber: from,
      startedAt: now,
    }));
  // Whoever answered is told too: their other phones are still ringing.
  const news = event.event === 'answered' ? 'answered-elsewhere' : event.event;
  const everyone = (): Promise<string[]> =>
    concernsEveryone(event) ? usersOf(db, call) : Promise.resolve([]);

  const [userId, rung] = await Promise.all([
    extension ? findUserId(server, companyId, extension) : undefined,
    everyone(),
  ]);
  const told = new Set(userId ? [userId, ...rung] : rung);
  await settleAll([...told].map((id) => push(id, news)));

  if (userId) {
    const { shared } = await settleLeg(db, { ...call, userId }, (leg) => addPbxEvent(leg, event));
    // An `incoming` that the end overtook has just made a phone ring for nothing.
    const overAt = shared.answeredAt ?? shared.endedAt;
    if (news === 'incoming' && overAt !== null && (shared.endedAt !== null || event.at <= overAt)) {
      await push(userId, shared.answeredAt === null ? 'ended' : 'answered-elsewhere');
    }
  }
  if (concernsEveryone(event)) await updateShared(db, call, (all) => addSharedEvent(all, event));
  // Read again: a leg written meanwhile has not seen the shared fact.
  const affected = await everyone();
  await settleAll(affected.map((id) => settleLeg(db, { ...call, userId: id }, (leg) => leg)));
}

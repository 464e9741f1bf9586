import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { ChannelHealth, ChannelProblem } from '@schemas/actions/channels';
import type { ClientConversation } from '@schemas/conversation';
import { FORMAT_VERSION as v } from '@schemas/document';
import { all, collectionOf, one, type Collection } from '../core/documents';
import { channelLinks } from './links';

type Place = Pick<ClientConversation, 'companyId' | 'channel'>;
type StoredProblem = ChannelProblem & { companyId: string; at: number };

function problemRef(
  db: Firestore,
  { companyId, channel }: Place,
): ReturnType<Collection<StoredProblem>['doc']> {
  return collectionOf<StoredProblem>(db, 'channelProblems').doc(`${companyId}_${channel}`);
}

/** Keeps a channel's last problem for the dashboard. Null clears it. */
export async function noteProblem(
  db: Firestore,
  place: Place,
  problem: ChannelProblem | null,
): Promise<void> {
  const ref = problemRef(db, place);
  const { companyId } = place;
  await (problem ? ref.set({ v, companyId, ...problem, at: Timestamp.now() }) : ref.delete());
}

/** The last message is looked up, since stamping it on arrival would make a hot document. */
export async function healthOf(db: Firestore, place: Place): Promise<ChannelHealth> {
  const received = channelLinks(db)
    .where('companyId', '==', place.companyId)
    .where('channel', '==', place.channel)
    .where('direction', '==', 'in')
    .orderBy('at', 'desc');
  const [[latest], problem] = await Promise.all([
    received.limit(1).get().then(all),
    problemRef(db, place).get().then(one),
  ]);
  return {
    lastMessageAt: latest?.at ?? null,
    lastProblem: problem && { kind: problem.kind, detail: problem.detail, at: problem.at },
  };
}

import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { CALL_RESULTS, isMissed, type CallRecord } from '@schemas/call-record';
import type { CallOutcome, CallStats, TimeRange } from '@schemas/call-stats';
import type { User } from '@schemas/user';
import { all, collection, one, type Stored } from '../core/documents';
import { refuse } from '../core/refuse';

const PAGE = 50;

/** The figures and the list behind them share this query, so they cannot disagree. */
function incomingCalls(
  db: Firestore,
  agent: User,
  { from, to }: TimeRange,
  outcomes: CallOutcome[],
): Query<Stored<CallRecord>> {
  const results = CALL_RESULTS.filter((result) =>
    outcomes.includes(isMissed({ direction: 'in', result }) ? 'missed' : 'accepted'),
  );
  return collection(db, 'callRecords')
    .where('companyId', '==', agent.companyId)
    .where('userId', '==', agent.id)
    .where('direction', '==', 'in')
    .where('result', 'in', results)
    .where('startedAt', '>=', Timestamp.fromMillis(from))
    .where('startedAt', '<', Timestamp.fromMillis(to))
    .orderBy('startedAt', 'desc');
}

/** Firestore counts in its index, at one read for a thousand calls. */
export async function countCalls(db: Firestore, agent: User, range: TimeRange): Promise<CallStats> {
  const count = async (outcome: CallOutcome): Promise<number> =>
    (await incomingCalls(db, agent, range, [outcome]).count().get()).data().count;
  const [accepted, missed] = await Promise.all([count('accepted'), count('missed')]);
  return { agentId: agent.id, ...range, accepted, missed };
}

export async function listCalls(
  db: Firestore,
  agent: User,
  { outcomes, after, ...range }: TimeRange & { outcomes: CallOutcome[]; after: string | null },
): Promise<{ calls: CallRecord[]; next: string | null }> {
  let query = incomingCalls(db, agent, range, outcomes).limit(PAGE + 1);
  if (after) {
    const last = await collection(db, 'callRecords').doc(after).get();
    if (one(last)?.userId !== agent.id) throw refuse('not-found');
    query = query.startAfter(last);
  }
  const found = all(await query.get());
  const calls = found.slice(0, PAGE);
  return { calls, next: found.length > PAGE ? calls.at(-1)!.id : null };
}

import { subDays } from 'date-fns/subDays';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { LoggedCall } from '@schemas/call-record';
import { FORMAT_VERSION } from '@schemas/document';
import { digitsOf, matchKey } from '@schemas/phone-number';
import type { User } from '@schemas/user';
import { all, collection } from '../../functions/src/core/documents';
import type { Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import type { SeededCompany } from './company';
import { STORIES } from './customer-stories';

const MINUTE = 60_000;
const CUSTOMERS = STORIES.flatMap(({ phone }) => (phone ? `+${digitsOf(phone)}` : []));
/** The first two are in the dev handset's address book. */
const OTHERS = ['+74955550117', '+78125550174', '+79995550108'];

type Kind = Pick<LoggedCall, 'direction' | 'result' | 'detail'>;
const times = (count: number, kind: Kind): Kind[] => Array<Kind>(count).fill(kind);
const KINDS = [
  ...times(9, { direction: 'in', result: 'answered' }),
  ...times(3, { direction: 'in', result: 'missed' }),
  ...times(1, { direction: 'in', result: 'declined' }),
  ...times(5, { direction: 'out', result: 'answered' }),
  ...times(1, { direction: 'out', result: 'missed' }),
  ...times(1, { direction: 'out', result: 'declined', detail: 'busy' }),
];

/** Writes finished calls straight into an employee's log, linked to the customers that exist. */
export async function writeCalls(
  db: Firestore,
  { id: userId, companyId }: User,
  calls: Omit<LoggedCall, 'callId'>[],
): Promise<void> {
  const customers = all(
    await collection(db, 'customers').where('companyId', '==', companyId).get(),
  );
  const batch = db.batch();
  for (const call of calls) {
    const ref = collection(db, 'callRecords').doc();
    const numberKey = matchKey(call.remoteNumber);
    batch.create(ref, {
      ...call,
      v: FORMAT_VERSION,
      companyId,
      userId,
      callId: ref.id,
      numberKey,
      startedAt: Timestamp.fromMillis(call.startedAt),
      customerId: customers.find((one) => one.phoneKeys.includes(numberKey ?? ''))?.id ?? null,
    });
  }
  await batch.commit();
}

/** A week of calls, the same on every start. */
function weekOfCalls(extension: string, numbers: string[]): Omit<LoggedCall, 'callId'>[] {
  let state = Number(extension) * 7919;
  const below = (limit: number): number => (state = (state * 48271) % 2147483647) % limit;
  const now = Date.now();

  return [0, 1, 2, 3, 4, 5, 6].flatMap((daysAgo) => {
    const day = subDays(now, daysAgo);
    // Before the office opens, today's few calls come from the night.
    const closes = Math.min(day.setHours(18, 0, 0, 0), now - 8 * MINUTE);
    const opens = Math.max(closes - 9 * 60 * MINUTE, day.setHours(0));
    return Array.from({ length: opens < closes ? 3 + below(5) : 0 }, () => {
      const kind = KINDS[below(KINDS.length)]!;
      return {
        ...kind,
        remoteNumber: numbers[below(numbers.length)]!,
        startedAt: opens + below(closes - opens),
        durationSec: kind.result === 'answered' ? 20 + below(420) : 0,
      };
    });
  });
}

/** Whoever has no supervisor and no team is left with an empty log. */
export async function seedCalls(ports: Ports, company: SeededCompany): Promise<void> {
  const staff = Object.values(company.employees);
  const team = staff.filter((user) => user.supervisorId || user.role === 'supervisor');
  await Promise.all(
    team.map((user) => {
      const colleagues = team.filter((other) => other !== user).map((other) => other.extension);
      const numbers = [...CUSTOMERS, ...OTHERS, ...colleagues];
      return writeCalls(emulatorServer(ports).db, user, weekOfCalls(user.extension, numbers));
    }),
  );
}

import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { matchKey } from '@schemas/phone-number';
import { customerWrites, type CustomerLetter } from '../../dev/seed/customer-writes';
import { NORTHLINE } from '../../dev/seed/plans';
import { all, collection } from '../../functions/src/core/documents';
import { act } from './actions';
import { testServer } from './company';
import { stored } from './stored';

const FIRST_NAMES = ['Alina', 'Galina', 'Inna', 'Ksenia', 'Marina', 'Nina', 'Polina', 'Zoya'];
const LAST_NAMES = ['Belova', 'Egorova', 'Frolova', 'Kim', 'Novikova', 'Popova', 'Tarasova'];

/** Staff for `newCompany`: Vera and her agents. */
export function teamOf(size: number) {
  const agents = Array.from({ length: size }, (_, n) => [
    `agent${n}`,
    {
      displayName: `${FIRST_NAMES[n % 8]} ${LAST_NAMES[n % 7]}`,
      extension: `${200 + n}`,
      reportsTo: 'vera',
    },
  ]);
  return { vera: NORTHLINE.staff.vera, ...Object.fromEntries(agents) };
}

/** A message from a customer: by default a new website visitor. */
export const customerSays = (company: { id: string }, letter: Partial<CustomerLetter> = {}) =>
  customerWrites(testServer().db, {
    companyId: company.id,
    channel: 'web',
    address: randomUUID(),
    text: 'Hello',
    ...letter,
  });

/** A new conversation that is private to an employee. */
export async function conversationOf(employee, letter: Partial<CustomerLetter> = {}) {
  const written = await customerSays({ id: employee.companyId }, letter);
  await act(employee, 'inbox.take', { conversationId: written.conversationId });
  return written;
}

export async function closeAs(employee, conversationId: string) {
  const { previewAt } = await stored('clientConversations', conversationId);
  await act(employee, 'inbox.close', { conversationId, seenAt: previewAt });
}

export async function storedEvents(conversationId: string) {
  const events = collection(testServer().db, 'transferEvents');
  const found = all(await events.where('conversationId', '==', conversationId).get());
  return found.sort((a, b) => a.at - b.at);
}

/** Writes call records directly: by default an incoming call that was answered just now. */
export async function storeCalls(employee, calls: Record<string, any>[]) {
  const { db } = testServer();
  const batch = db.batch();
  const ids = calls.map(({ startedAt = Date.now(), remoteNumber = '+74955550100', ...rest }) => {
    const ref = collection(db, 'callRecords').doc();
    batch.create(ref, {
      v: 1,
      companyId: employee.companyId,
      userId: employee.id,
      callId: ref.id,
      direction: 'in',
      result: 'answered',
      remoteNumber,
      numberKey: matchKey(remoteNumber),
      startedAt: Timestamp.fromMillis(startedAt),
      durationSec: (rest.result ?? 'answered') === 'answered' ? 95 : 0,
      customerId: null,
      ...rest,
    });
    return ref.id;
  });
  await batch.commit();
  return ids;
}

/** The first thing that a listener of the app's API client reports. */
export function firstReport<Value = any>(listen: (observer) => () => void) {
  let stop;
  return new Promise<Value>((next, error) => (stop = listen({ next, error }))).finally(() =>
    stop(),
  );
}

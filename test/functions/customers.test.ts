import { beforeAll, expect, it } from 'vitest';
import { customerQueryTokens } from '@schemas/customer-search';
import { watchCustomerCalls } from '@/api-client/call-records';
import {
  fetchCustomerByPhoneKey,
  watchCustomerOf,
  watchCustomersByToken,
} from '@/api-client/customers';
import { watchMergedMessages } from '@/services/chat/merged-messages';
import { collection, one } from '../../functions/src/core/documents';
import { sweepInbox } from '../../functions/src/inbox';
import { setOwner } from '../../functions/src/inbox/contacts';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { conversationOf, customerSays, firstReport, storeCalls } from '../support/inbox';
import { stored } from '../support/stored';

let company, anna, boris, stranger, backend;
beforeAll(async () => {
  company = await newCompany();
  ({ anna, boris } = company.employees);
  stranger = (await newCompany()).employees.anna;
  ({ backend } = await clientOf(anna));
});

const mailFrom = (address, name = '') => customerSays(company, { channel: 'email', address, name });
const create = (card) =>
  act(anna, 'inbox.createCustomer', { name: 'Someone', phones: [], emails: [], ...card });

async function edit(customerId, changes, shown?) {
  const { name, phones, emails } = shown ?? (await stored('customers', customerId));
  const before = { name, phones, emails };
  await act(anna, 'inbox.editCustomer', { customerId, before, ...before, ...changes });
}

async function ownersOf(callIds) {
  const { db } = testServer();
  const calls = await db.getAll(...callIds.map((id) => collection(db, 'callRecords').doc(id)));
  return [...new Set(calls.map((call) => one<any>(call).customerId))];
}

it('links everyone’s past calls to a number’s card, and lets go when the number does', async () => {
  const remoteNumber = '89165550142';
  const calls = [
    ...(await storeCalls(anna, [{ remoteNumber: '+79165550142' }])),
    ...(await storeCalls(boris, Array(401).fill({ remoteNumber }))),
  ];
  const elsewhere = await storeCalls(stranger, [{ remoteNumber }]);

  const id = await create({ phones: ['\u202a+7 (916) 555‑01‑42\u202c', '8 916 555 01 42'] });
  expect((await stored('customers', id)).phones).toHaveLength(1);
  expect(await ownersOf(calls)).toEqual([id]);
  expect(await ownersOf(elsewhere)).toEqual([null]);
  expect(await fetchCustomerByPhoneKey(backend, company.id, '165550142')).toMatchObject({ id });
  const card = { companyId: company.id, id };
  expect(await firstReport((to) => watchCustomerCalls(backend, card, 20, to))).toHaveLength(20);

  await edit(id, { phones: [] });
  expect(await ownersOf(calls)).toEqual([null]);
});

it('finishes linking calls after a crash that followed the save', async () => {
  const { db } = testServer();
  const calls = await storeCalls(anna, [{ remoteNumber: '5550177' }]);
  const number = { companyId: company.id, kind: 'phone' as const, key: '5550177' };
  await db.runTransaction(async (tx) => setOwner(db, tx, number, 'saved-card'));
  await sweepInbox(testServer());
  expect(await ownersOf(calls)).toEqual(['saved-card']);
});

it('keeps a number or an address on one card, and names the field', async () => {
  await create({ phones: ['+7 903 555-01-17'] });
  await mailFrom('taken@example.com');
  await expect(create({ phones: ['5550000', '8(903)5550117'] })).rejects.toMatchObject({
    details: { reason: 'phone-on-another-card', field: 'phones.1' },
  });
  await expect(create({ emails: [' Taken@Example.com '] })).rejects.toMatchObject({
    details: { reason: 'email-on-another-card', field: 'emails.0' },
  });
});

it('takes an address without a full domain only from a mail, and keeps it through an edit', async () => {
  await expect(create({ emails: ['ok@example.com', 'lena@gmail'] })).rejects.toMatchObject({
    details: { reason: 'invalid', field: 'emails.1' },
  });
  const { customerId } = await mailFrom('user@intranet');
  const pretended = { name: '', phones: [], emails: ['user@intranet', 'lena@gmail'] };
  await edit(customerId, { name: 'Ivan' }, pretended);
  expect(await stored('customers', customerId)).toMatchObject({
    name: 'Ivan',
    emails: ['user@intranet'],
  });
});

it('keeps calls between colleagues off every card', async () => {
  const internal = await storeCalls(anna, [{ remoteNumber: boris.extension }]);
  await expect(create({ phones: ['5550009', '1-02'] })).rejects.toMatchObject({
    details: { reason: 'phone-is-extension', field: 'phones.1' },
  });
  // Nor can a form pretend that the extension was on the card already.
  const id = await create({});
  await edit(id, {}, { name: 'Someone', phones: ['102'], emails: [] });
  expect((await stored('customers', id)).phones).toEqual([]);
  expect(await ownersOf(internal)).toEqual([null]);
});

it('puts a first mail on the card that lists its address, without renaming it', async () => {
  const id = await create({ name: 'Olga Petrova', emails: ['Olga@example.com'] });
  const { conversationId } = await mailFrom('OLGA@example.com', 'olya');
  expect(await stored('clientConversations', conversationId)).toMatchObject({
    customerId: id,
    customerName: 'Olga Petrova',
  });

  await edit(id, { name: 'Olga Orlova', emails: [] });
  expect((await stored('clientConversations', conversationId)).customerName).toBe('Olga Orlova');
  const other = await create({ emails: ['olga@example.com'] });
  expect(await mailFrom('olga@example.com')).toMatchObject({ conversationId, customerId: other });
  expect((await stored('customers', id)).conversationIds).toEqual([]);
});

it('never joins a visitor and a mail sender by what the visitor typed, in either order', async () => {
  const known = await mailFrom('known@example.com', 'Pavel');
  const claims = (claimedEmail) => customerSays(company, { name: 'Pavel', claimedEmail });
  const visitors = [await claims('known@example.com'), await claims('later@example.com')];
  const later = await mailFrom('later@example.com', 'Pavel');

  expect(new Set([known, ...visitors, later].map(({ customerId }) => customerId)).size).toBe(4);
  expect(await stored('customers', visitors[0].customerId)).toMatchObject({
    emails: [],
    claimedEmails: ['known@example.com'],
  });
});

it('takes no control characters from a stranger’s name, and no invisible name', async () => {
  const nameFrom = async (address, name) =>
    (await stored('customers', (await mailFrom(address, name)).customerId)).name;
  expect(await nameFrom('turned@example.com', '\u202eLena\u0000Kim')).toBe('Lena Kim');
  expect(await nameFrom('unseen@example.com', '\u200b \u3164')).toBe('unseen@example.com');
});

it('merges two cards, keeping every identity, call and assignee', async () => {
  const laptop = await customerSays(company, { address: 'laptop' });
  const phone = await conversationOf(boris, { address: 'phone', name: 'Мария Ёлкина' });
  const max = await customerSays(company, { channel: 'max', address: '42', name: 'Masha' });
  await edit(max.customerId, { phones: ['+7 921 555-01-63'], emails: ['m@example.com'] });
  const calls = await storeCalls(boris, [
    { remoteNumber: '89215550163', customerId: max.customerId },
  ]);
  const { customerId } = laptop;
  const merge = (employee, duplicate) =>
    act(employee, 'inbox.mergeCustomers', { customerId, duplicateId: duplicate.customerId });

  await expect(merge(stranger, phone)).rejects.toThrow('not-found');
  await expect(merge(anna, laptop)).rejects.toThrow('invalid');
  await merge(anna, phone);
  await Promise.all([merge(anna, max), customerSays(company, { channel: 'max', address: '42' })]);

  expect(await stored('customers', max.customerId)).toBeNull();
  expect(await stored('customers', customerId)).toMatchObject({
    name: 'Мария Ёлкина',
    maxUserId: '42',
  });
  expect(await stored('clientConversations', max.conversationId)).toMatchObject({
    customerId,
    unread: 2,
  });
  expect(await ownersOf(calls)).toEqual([customerId]);
  expect(await mailFrom('m@example.com')).toMatchObject({ customerId });
  const { conversationId } = phone;
  expect(await customerSays(company, { address: 'phone' })).toMatchObject({
    customerId,
    conversationId,
  });

  const [card] = await firstReport((to) =>
    watchCustomerOf(backend, company.id, conversationId, to),
  );
  expect(card.conversationIds).toHaveLength(4);
  expect(card.conversations[conversationId].assigneeId).toBe(boris.id);
  for (const query of ['елк', '8 921 555', 'm@exam']) {
    const tokens = customerQueryTokens(query);
    const found = await firstReport((to) =>
      watchCustomersByToken(backend, company.id, tokens, 25, to),
    );
    expect(found.map(({ id }) => id)).toContain(customerId);
  }
});

it('reads more conversations as one timeline than the rules may look up for one query', async () => {
  const at = Date.now() - 60_000;
  // Each query's messages lie between those of the others.
  const order = Array.from({ length: 22 }, (_, n) => (n * 7) % 22);
  const written = await Promise.all(
    order.map((n) => customerSays(company, { text: `${n}`, at: at + n })),
  );
  const scope = {
    kind: 'client' as const,
    conversationIds: written.map((each) => each.conversationId),
  };
  const read = async (range) =>
    (await firstReport((to) => watchMergedMessages(backend, scope, range, 4, to))).map(({ text }) =>
      Number(text),
    );

  expect(await read({ before: null })).toEqual([21, 20, 19, 18]);
  expect(await read({ before: at + 3 })).toEqual([2, 1, 0]);
  expect(await read({ from: at + 3 })).toEqual([3, 4, 5, 6]);
});

it('keeps what a colleague changed while the form was open', async () => {
  const id = await create({ name: 'Ivan', phones: ['5550001', '5550002'] });
  const shown = await stored('customers', id);
  await edit(id, { name: 'Ivan Belov', phones: ['5550002', '5550003'] });
  await edit(id, { phones: [...shown.phones, '5550004'] }, shown);

  const { name, phones } = await stored('customers', id);
  expect([name, phones.sort()]).toEqual(['Ivan Belov', ['5550002', '5550003', '5550004']]);
});

import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, expect, test } from 'vitest';
import { watchOwnCalls } from '@/api-client/call-records';
import { pbxWebhook } from '../../dev/seed/company';
import { receivePbxEvents } from '../../functions/src/calls/pbx-webhook';
import { rateLimit } from '../../functions/src/core/rate-limit';
import { addCustomerWithPhone, recordsOf } from '../support/calls';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { firstReport } from '../support/inbox';
import { testPorts } from '../support/stack';

const T0 = Date.now() - 3600_000;
const FROM = '+79165550142';
let company, other, anna, boris, dina, phone;

const signInPhone = (user, name) =>
  testServer().db.doc(`devices/${user.id}_${name}`).set({
    userId: user.id,
    pushToken: user.extension,
    language: 'en',
    reportedAt: Timestamp.now(),
  });

beforeAll(async () => {
  [company, other] = await Promise.all([newCompany(), newCompany()]);
  ({ anna, boris, dina } = company.employees);
  phone = await clientOf(anna);
  await Promise.all([boris, dina].map((user) => signInPhone(user, 'first')));
});

const seen = (callId, rest = {}) => ({
  callId,
  direction: 'in',
  result: 'missed',
  detail: null,
  remoteNumber: FROM,
  startedAt: T0,
  durationSec: 0,
  ...rest,
});
const report = (calls, rest = {}) =>
  phone.perform('calls.report', {
    deviceId: `${anna.id}_first`,
    sentAt: Date.now(),
    calls,
    ...rest,
  });
const rowsOf = async (user, callId) =>
  (await recordsOf(user)).filter((record) => record.callId === callId);

async function post(body, { to = company.id, ...changes }: any = {}) {
  const { url, headers } = pbxWebhook(testPorts(), to);
  const text = typeof body === 'string' ? body : JSON.stringify({ from: FROM, ...body });
  return (await fetch(url, { method: 'POST', headers, body: text, ...changes })).status;
}

/** The webhook in this process, with a push service that the test can watch. */
function watchedWebhook(onPush, spend?) {
  const send = async (token, push) => (await onPush(token, push), 'sent' as const);
  const receive = receivePbxEvents({ ...testServer(), push: { send } }, spend);
  const { headers } = pbxWebhook(testPorts(), company.id);
  return (event, companyId = company.id) =>
    receive({
      companyId,
      body: Buffer.from(JSON.stringify({ from: FROM, ...event })),
      header: (name) => headers[name],
      setResponseHeader() {},
    });
}

test('a reported call gets one record, linked to a customer of the same company only', async () => {
  const customerId = await addCustomerWithPhone(company.id, 'Maria', '8 (916) 555-01-42');
  await addCustomerWithPhone(other.id, 'Theirs', '+79035550199');
  const out = { direction: 'out', result: 'answered', remoteNumber: '+79035550199' };
  const calls = [seen('known/1@pbx'), seen('stranger', out)];

  await report(calls);
  expect(await report(calls)).toEqual(calls);
  expect(await rowsOf(anna, 'known/1@pbx')).toMatchObject([{ ...calls[0], customerId }]);
  expect(await rowsOf(anna, 'stranger')).toMatchObject([{ customerId: null }]);

  async function listed(missedOnly) {
    const own = { companyId: company.id, userId: anna.id, missedOnly };
    const rows = await firstReport((to) => watchOwnCalls(phone.backend, own, 30, to));
    return rows.map((row) => row.callId);
  }
  expect(await listed(false)).toContain('stranger');
  expect(await listed(true)).toContain('known/1@pbx');
  expect(await listed(true)).not.toContain('stranger');
});

test('a call with a colleague is never linked to a card that holds their extension', async () => {
  const { egor } = company.employees;
  const customerId = await addCustomerWithPhone(company.id, 'Front desk', egor.extension);
  const from = { remoteNumber: egor.extension };
  await report([seen('internal', from)]);

  await testServer().db.doc(`users/${egor.id}`).update({ extension: '204' });
  await report([seen('internal', from), seen('afterwards', from)]);
  expect(await rowsOf(anna, 'internal')).toMatchObject([{ numberKey: null, customerId: null }]);
  expect(await rowsOf(anna, 'afterwards')).toMatchObject([{ customerId }]);
});

test('a report cannot carry a name or speak for a colleague', async () => {
  for (const extra of [{ remoteName: 'Mum' }, { userId: boris.id }]) {
    await expect(report([seen('extra', extra)])).rejects.toMatchObject({ reason: 'invalid' });
  }
});

test('a phone whose clock is wrong cannot move a call to another day', async () => {
  const behind = 3 * 24 * 3600_000;
  const [row] = await report([seen('slow', { startedAt: T0 - behind })], {
    sentAt: Date.now() - behind,
  });
  expect(row.startedAt).toBeGreaterThanOrEqual(T0);
  expect(row.startedAt).toBeLessThanOrEqual(Date.now() - 3600_000);
});

test('a missed call stays missed, unless a second phone that was signed in answered it', async () => {
  await Promise.all(['first', 'second'].map((name) => signInPhone(anna, name)));
  await report([seen('missed')]);
  await signInPhone(anna, 'afterwards');

  const pretenders = ['first', 'invented', 'afterwards'].map((name) => `${anna.id}_${name}`);
  for (const deviceId of [...pretenders, `${boris.id}_first`]) {
    for (const result of ['answered', 'answered-elsewhere']) {
      await report([seen('missed', { result })], { deviceId });
    }
  }
  const deviceId = `${anna.id}_second`;
  await report([seen('missed', { direction: 'out', result: 'answered' })], { deviceId });
  expect(await rowsOf(anna, 'missed')).toMatchObject([{ direction: 'in', result: 'missed' }]);

  await report([seen('missed', { result: 'answered', durationSec: 40 })], { deviceId });
  expect(await rowsOf(anna, 'missed')).toMatchObject([{ result: 'answered', durationSec: 40 }]);
});

test('a record cannot be rewritten once the facts behind it have expired', async () => {
  await report([seen('old')]);
  const legs = await testServer().db.collection('callLegs').where('userId', '==', anna.id).get();
  await Promise.all(legs.docs.map((leg) => leg.ref.delete()));
  await report([seen('old', { result: 'answered' })]);
  expect(await rowsOf(anna, 'old')).toMatchObject([{ result: 'missed' }]);
});

test('the PBX wins on result and times, even when everything arrives at once', async () => {
  const hook = watchedWebhook(() => {});
  const event = (callId, event, seconds) =>
    hook({ callId, event, extension: '101', at: T0 + seconds * 1000 });
  const claim = { result: 'answered', durationSec: 500 };
  await Promise.all([
    event('timed', 'ended', 67),
    event('timed', 'answered', 7),
    event('timed', 'incoming', 2),
    report([seen('timed', claim), seen('claimed', claim)]),
    event('claimed', 'ended', 30),
  ]);
  expect(await rowsOf(anna, 'timed')).toMatchObject([
    { result: 'answered', startedAt: T0 + 2000, durationSec: 60 },
  ]);
  expect(await rowsOf(anna, 'claimed')).toMatchObject([{ result: 'missed', durationSec: 0 }]);
  expect(await recordsOf(other.employees.anna)).toEqual([]);
});

test('in a ring group, an answer stops the other phones and leaves them no row', async () => {
  const pushes = [];
  const hook = watchedWebhook((token, { event }) => pushes.push(`${token} ${event}`));
  const callId = 'group';
  for (const extension of ['102', '103', '900'])
    await hook({ callId, event: 'incoming', extension });
  await report([seen(callId)]);
  expect(pushes.splice(0)).toEqual(['102 incoming', '103 incoming']);

  await hook({ callId, event: 'answered', extension: '102' });
  expect(pushes).toContain('103 answered-elsewhere');
  await hook({ callId, event: 'ended' });
  expect(await rowsOf(boris, callId)).toMatchObject([{ result: 'answered' }]);
  expect([...(await rowsOf(dina, callId)), ...(await rowsOf(anna, callId))]).toEqual([]);
});

test('an answer at an extension that no employee has leaves no missed row either', async () => {
  const hook = watchedWebhook(() => {});
  const callId = 'desk-phone';
  await report([seen(callId)]);
  expect(await rowsOf(anna, callId)).toHaveLength(1);
  await hook({ callId, event: 'answered', extension: 'elsewhere' });
  expect(await rowsOf(anna, callId)).toEqual([]);
});

test('a call that nobody took is missed for each phone, even one that it reaches late', async () => {
  const pushes = [];
  const hook = watchedWebhook((token, { event }) => pushes.push(`${token} ${event}`));
  const callId = 'unanswered';
  await hook({ callId, event: 'incoming', extension: '102' });
  await hook({ callId, event: 'ended' });
  await hook({ callId, event: 'incoming', extension: '103' });
  expect(pushes).toEqual(['102 incoming', '102 ended', '103 incoming', '103 ended']);
  for (const user of [boris, dina]) {
    expect(await rowsOf(user, callId)).toMatchObject([{ result: 'missed', remoteNumber: FROM }]);
  }
});

test('the push goes out before anything is written', async () => {
  const legs = testServer().db.collection('callLegs');
  const legCount = async () => (await legs.where('userId', '==', dina.id).get()).size;
  const before = await legCount();
  let atPush;
  await watchedWebhook(async () => (atPush = await legCount()))({
    callId: 'quick',
    event: 'incoming',
    extension: '103',
  });
  expect([atPush, await legCount()]).toEqual([before, before + 1]);
});

test('the webhook refuses a wrong secret and bad input, and stores nothing for them', async () => {
  const event = { callId: 'refused', event: 'ended', extension: '101' };
  const statuses = [
    await post(event, { headers: { 'X-Offhook-Secret': 'wrong' } }),
    await post(event, { headers: {} }),
    await post(event, { to: 'nobody' }),
    await post('{"event":'),
    await post({ ...event, event: 'parked' }),
    await post({ ...event, at: 'yesterday' }),
    await post({ ...event, padding: 'x'.repeat(10_000) }),
  ];
  expect(statuses).toEqual([401, 401, 401, 400, 400, 400, 413]);
  expect(await rowsOf(anna, 'refused')).toEqual([]);
  expect(await post(event)).toBe(200);
  expect(await rowsOf(anna, 'refused')).toHaveLength(1);
});

test('one company’s flood does not use up another’s share', async () => {
  const hook = watchedWebhook(() => {}, rateLimit({ burst: 1, perSecond: 0 }));
  const event = { callId: 'flood', event: 'incoming', extension: '900' };
  await hook(event);
  await expect(hook(event)).rejects.toMatchObject({ status: 429 });
  await expect(hook(event, other.id)).resolves.toBeUndefined();
});

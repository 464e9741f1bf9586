import { deleteDoc, doc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { CALL_DIRECTIONS, CALL_RESULTS, isMissed } from '@schemas/call-record';
import { conversationSets, watchConversation, watchTakeOvers } from '@/api-client/conversations';
import { fetchAll } from '@/api-client/documents';
import { NORTHLINE } from '../../dev/seed/plans';
import { collection } from '../../functions/src/core/documents';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import { conversationOf, firstReport, storeCalls, storedEvents } from '../support/inbox';
import { stored } from '../support/stored';

const DAY = 86_400_000;
const day = (n: number) => ({ from: Date.UTC(2026, 0, n), to: Date.UTC(2026, 0, n + 1) });

let anna, boris, dina, egor, vera, olga, outsider;
beforeAll(async () => {
  const { employees } = await newCompany({
    olga: { displayName: 'Olga', extension: '200', role: 'supervisor' },
    ...NORTHLINE.staff,
    egor: { ...NORTHLINE.staff.egor, reportsTo: 'olga' },
  });
  ({ anna, boris, dina, egor, vera, olga } = employees);
  outsider = (await newCompany()).employees.vera;
});

const readerOf = async (user) => ({
  ...(await clientOf(user)),
  companyId: user.companyId,
  userId: user.id,
});

async function figures(supervisor, range) {
  const stats = await act(supervisor, 'supervisor.stats', range);
  return Object.fromEntries(stats.map((each) => [each.agentId, [each.accepted, each.missed]]));
}

describe('statistics', () => {
  it('count the caller and their team, the deactivated too, by the log’s definition of missed', async () => {
    const startedAt = day(1).from;
    const everyKind = CALL_DIRECTIONS.flatMap((direction) =>
      CALL_RESULTS.map((result) => ({ direction, result, startedAt })),
    );
    await storeCalls(anna, everyKind);
    await storeCalls(dina, [{ startedAt, result: 'missed' }]);
    for (const other of [vera, egor, outsider]) await storeCalls(other, [{ startedAt }]);
    await collection(testServer().db, 'users').doc(dina.id).update({ active: false });

    expect(everyKind.filter(isMissed)).toHaveLength(3);
    expect(await figures(vera, day(1))).toEqual({
      [vera.id]: [1, 0],
      [anna.id]: [1, 3],
      [boris.id]: [0, 0],
      [dina.id]: [0, 1],
    });
    expect(await figures(olga, day(1))).toEqual({ [olga.id]: [0, 0], [egor.id]: [1, 0] });
  });

  it('put a call at midnight into exactly one day', async () => {
    const midnight = day(3).to;
    await storeCalls(boris, [
      { startedAt: midnight - 1 },
      { startedAt: midnight, result: 'missed' },
    ]);
    expect((await figures(vera, day(3)))[boris.id]).toEqual([1, 0]);
    expect((await figures(vera, day(4)))[boris.id]).toEqual([0, 1]);
  });

  it('list each call behind a figure once, also when a page ends among calls of one instant', async () => {
    const startedAt = day(6).from;
    const missed = await storeCalls(anna, Array(100).fill({ startedAt, result: 'declined' }));
    await storeCalls(anna, [{ startedAt }]);
    const page = (after) =>
      act(vera, 'supervisor.calls', { ...day(6), agentId: anna.id, outcomes: ['missed'], after });

    const first = await page(null);
    const second = await page(first.next);
    expect(second.next).toBeNull();
    expect([...first.calls, ...second.calls].map(({ id }) => id).sort()).toEqual(missed.sort());
  });

  it('refuse a reversed range and one past the limit', async () => {
    const { from } = day(1);
    await expect(figures(vera, { from, to: from - DAY })).rejects.toThrow('range-reversed');
    await expect(figures(vera, { from, to: from + 367 * DAY })).rejects.toThrow('range-too-long');
    expect(await figures(vera, { from, to: from + 366 * DAY })).toHaveProperty(vera.id);
  });

  it('keep a missed call that its agent tries to rewrite or delete', async () => {
    const [id] = await storeCalls(anna, [{ startedAt: day(8).from, result: 'missed' }]);
    const record = doc((await clientOf(anna)).backend.db, 'callRecords', id);
    const denied = { code: 'permission-denied' };
    await expect(updateDoc(record, { result: 'answered' })).rejects.toMatchObject(denied);
    await expect(deleteDoc(record)).rejects.toMatchObject(denied);
    expect((await figures(vera, day(8)))[anna.id]).toEqual([0, 1]);
  });
});

it('gives an agent, another team’s supervisor and another company neither figures nor conversations', async () => {
  const { conversationId } = await conversationOf(anna);
  const annasCalls = { ...day(1), agentId: anna.id, outcomes: ['missed'], after: null };
  const refusals = [
    [boris, 'forbidden'],
    [olga, 'not-in-your-team'],
    [outsider, 'not-found'],
  ];

  for (const [user, reason] of refusals) {
    const reader = await readerOf(user);
    const { perform, backend } = reader;
    const stats = perform('supervisor.stats', day(1));
    if (user === boris) await expect(stats).rejects.toThrow('forbidden');
    else expect((await stats).map(({ agentId }) => agentId)).not.toContain(anna.id);
    await expect(perform('supervisor.calls', annasCalls)).rejects.toThrow('forbidden');
    await expect(perform('supervisor.takeOver', { conversationId })).rejects.toThrow(reason);
    await expect(
      firstReport((to) => watchConversation(backend, conversationId, to)),
    ).rejects.toThrow('forbidden');
    expect(await fetchAll(conversationSets.teamWaiting(reader))).toEqual([]);
  }
  const veras = await readerOf(vera);
  expect(await fetchAll(conversationSets.teamWaiting(veras))).toMatchObject([
    { id: conversationId },
  ]);
  expect(await fetchAll(conversationSets.teamAnswered(veras))).toEqual([]);
});

describe('a take-over', () => {
  it('reassigns the conversation, and the agent can read that it happened', async () => {
    const { conversationId } = await conversationOf(boris);
    await act(vera, 'supervisor.takeOver', { conversationId });
    expect(await stored('clientConversations', conversationId)).toMatchObject({
      status: 'private',
      assigneeId: vera.id,
      viewers: [vera.id],
    });
    const reader = await readerOf(boris);
    expect(await firstReport((to) => watchTakeOvers(reader, 5, to))).toMatchObject([
      { conversationId, fromUserId: boris.id, toUserId: vera.id },
    ]);
  });

  it('that races a transfer leaves one assignee and an unbroken history', async () => {
    async function race(receiver) {
      const { conversationId } = await conversationOf(anna);
      const outcomes = await Promise.allSettled([
        act(anna, 'inbox.transfer', { conversationId, toUserId: receiver.id, note: '' }),
        act(vera, 'supervisor.takeOver', { conversationId }),
      ]);
      const won = outcomes.filter(({ status }) => status === 'fulfilled').length;
      const events = await storedEvents(conversationId);
      const { assigneeId, viewers } = await stored('clientConversations', conversationId);

      expect(won).toBeGreaterThan(0);
      expect(events).toHaveLength(1 + won);
      expect([...events.map((event) => event.fromUserId), assigneeId]).toEqual([
        null,
        ...events.map((event) => event.toUserId),
      ]);
      // Only a transfer out of the team puts it beyond the supervisor's reach.
      const escaped = receiver === egor && outcomes[0].status === 'fulfilled';
      expect(viewers).toEqual(escaped ? [egor.id, olga.id] : [vera.id]);
    }
    await Promise.all([boris, egor, boris, egor].map(race));
  });
});

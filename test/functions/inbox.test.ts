import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  conversationSets,
  countConversations,
  watchConversation,
} from '@/api-client/conversations';
import { fetchAll } from '@/api-client/documents';
import { savePreferences } from '@/api-client/preferences';
import { urlOf } from '../../dev/stack/addresses';
import { post } from '../../dev/world/post';
import { collection } from '../../functions/src/core/documents';
import { followConversation, settleConversationsOf } from '../../functions/src/inbox';
import { act } from '../support/actions';
import { clientOf } from '../support/client';
import { newCompany, testServer } from '../support/company';
import {
  closeAs,
  conversationOf,
  customerSays,
  firstReport,
  storedEvents,
  teamOf,
} from '../support/inbox';
import { testPorts } from '../support/stack';
import { stored } from '../support/stored';

let company, anna, boris, dina, egor, vera;
beforeAll(async () => {
  company = await newCompany();
  ({ anna, boris, dina, egor, vera } = company.employees);
});

const db = () => testServer().db;
const changeUser = (user, changes) => collection(db(), 'users').doc(user.id).update(changes);

describe('a conversation', () => {
  it('goes to exactly one of twenty agents who take it at once', async () => {
    const office = await newCompany(teamOf(20));
    const agents = Object.values(office.employees).filter(({ role }) => role === 'agent');
    const { conversationId } = await customerSays(office);

    const outcomes = await Promise.all(
      agents.map((agent) =>
        act(agent, 'inbox.take', { conversationId }).then(
          () => agent.id,
          (error) => error.message,
        ),
      ),
    );

    const { assigneeId, status } = await stored('clientConversations', conversationId);
    expect(status).toBe('private');
    expect(outcomes.filter((outcome) => outcome !== 'already-taken')).toEqual([assigneeId]);
    expect(await storedEvents(conversationId)).toMatchObject([{ toUserId: assigneeId }]);
  });

  it('records each change of hands, and is readable only by those whom it concerns', async () => {
    const { conversationId } = await customerSays(company, { address: 'life' });
    const [annas, egors] = await Promise.all([clientOf(anna), clientOf(egor)]);
    const read = ({ backend }) =>
      firstReport((to) => watchConversation(backend, conversationId, to));
    const transfer = { conversationId, toUserId: egor.id, note: ' Wants oak ' };

    await annas.perform('inbox.take', { conversationId });
    await annas.perform('inbox.take', { conversationId });
    expect(await read(annas)).toMatchObject({ status: 'private', viewers: [anna.id, vera.id] });
    await expect(read(egors)).rejects.toThrow('forbidden');
    await expect(egors.perform('inbox.take', { conversationId })).rejects.toThrow('already-taken');
    await expect(act(boris, 'inbox.transfer', transfer)).rejects.toThrow('not-yours');
    await expect(closeAs(vera, conversationId)).rejects.toThrow('not-yours');

    await annas.perform('inbox.transfer', transfer);
    expect(await read(egors)).toMatchObject({ assigneeId: egor.id, viewers: [egor.id] });
    await expect(read(annas)).rejects.toThrow('forbidden');

    await closeAs(egor, conversationId);
    expect(await read(annas)).toMatchObject({ status: 'closed', unread: 0, unansweredAt: null });
    await annas.perform('inbox.reopen', { conversationId });
    await closeAs(anna, conversationId);
    await customerSays(company, { address: 'life' });
    expect(await read(egors)).toMatchObject({ status: 'unattended', assigneeId: null, unread: 1 });

    const events = await storedEvents(conversationId);
    expect(events.map(({ type, fromUserId, toUserId }) => [type, fromUserId, toUserId])).toEqual([
      ['taken', null, anna.id],
      ['transferred', anna.id, egor.id],
      ['closed', egor.id, null],
      ['reopened', null, anna.id],
      ['closed', anna.id, null],
    ]);
    expect(await stored('messages', events[1].id)).toMatchObject({
      authorType: 'system',
      text: 'Wants oak',
      event: { type: 'transferred', fromUserId: anna.id, toUserId: egor.id },
    });
  });

  it('stays inside its company', async () => {
    const { anna: stranger } = (await newCompany()).employees;
    const { conversationId } = await conversationOf(anna);
    await expect(act(stranger, 'inbox.reopen', { conversationId })).rejects.toThrow('not-found');
    await expect(
      act(anna, 'inbox.transfer', { conversationId, toUserId: stranger.id, note: '' }),
    ).rejects.toThrow('colleague-unavailable');
  });

  it('is neither closed nor marked read over a message that the agent has not seen', async () => {
    const { conversationId } = await conversationOf(anna, { address: 'eager', at: 1000 });
    await customerSays(company, { address: 'eager', at: 2000 });
    const unread = async (employee, seenAt) => {
      await act(employee, 'inbox.markRead', { conversationId, seenAt });
      return (await stored('clientConversations', conversationId)).unread;
    };

    await expect(act(anna, 'inbox.close', { conversationId, seenAt: 1000 })).rejects.toThrow(
      'customer-wrote',
    );
    expect(await unread(anna, 1000)).toBe(2);
    expect(await unread(vera, 2000)).toBe(2);
    expect(await unread(anna, 2000)).toBe(0);
  });

  it('counts the wait from the oldest unanswered message, however late a trigger runs', async () => {
    const { conversationId, messageId } = await conversationOf(anna, { address: 'wait', at: 1000 });
    for (const at of [2000, 4000, 5000])
      await customerSays(company, { address: 'wait', at, text: `at ${at}` });
    const afterReplyAt = async (sentAt) => {
      const reply = {
        id: `reply-${sentAt}`,
        authorType: 'employee',
        text: `reply ${sentAt}`,
        sentAt,
        delivery: { state: 'delivered', reason: null },
      } as const;
      await followConversation(testServer(), {
        ...(await stored('messages', messageId)),
        ...reply,
      });
      const { unansweredAt, preview } = await stored('clientConversations', conversationId);
      return [unansweredAt, preview.text];
    };

    expect((await stored('clientConversations', conversationId)).unansweredAt).toBe(1000);
    expect(await afterReplyAt(3000)).toEqual([4000, 'at 5000']);
    expect(await afterReplyAt(6000)).toEqual([null, 'reply 6000']);
    expect(await afterReplyAt(3000)).toEqual([null, 'reply 6000']);
  });

  it('follows its agent to a new supervisor, and returns to the queue when they leave', async () => {
    const { conversationId } = await conversationOf(dina);
    await changeUser(dina, { supervisorId: egor.id });
    await settleConversationsOf(testServer(), dina);
    expect((await stored('clientConversations', conversationId)).viewers).toEqual([
      dina.id,
      egor.id,
    ]);

    await changeUser(dina, { active: false });
    await settleConversationsOf(testServer(), dina);
    await settleConversationsOf(testServer(), dina);
    expect(await stored('clientConversations', conversationId)).toMatchObject({
      status: 'unattended',
      assigneeId: null,
      viewers: ['*'],
    });
    expect((await storedEvents(conversationId)).map(({ type }) => type)).toEqual([
      'taken',
      'released',
    ]);
    // A request that was admitted just before the deactivation.
    await expect(act(dina, 'inbox.take', { conversationId })).rejects.toThrow('disabled');
  });
});

it('filters and counts conversations on the server', async () => {
  const office = await newCompany();
  const { anna, boris } = office.employees;
  await customerSays(office, { channel: 'max', name: 'waits on MAX' });
  await customerSays(office, { name: 'waits on the site' });
  await conversationOf(anna, { channel: 'max', name: 'mine' });
  await conversationOf(boris, { channel: 'max', name: 'a colleague’s' });
  const done = await conversationOf(boris, { channel: 'email', name: 'closed' });
  await closeAs(boris, done.conversationId);
  const reader = { ...(await clientOf(anna)), companyId: office.id, userId: anna.id };
  const names = async (set) => (await fetchAll<any>(set)).map((row) => row.customerName);
  const filtered = (channels, statuses) =>
    names(conversationSets.filtered(reader, { channels, statuses }));

  const everything = ['closed', 'mine', 'waits on the site', 'waits on MAX'];
  expect(await filtered([], [])).toEqual(everything);
  expect(await filtered(['web', 'max', 'email'], ['unattended', 'private', 'closed'])).toEqual(
    everything,
  );
  expect(await filtered(['max', 'email'], [])).toEqual(['closed', 'mine', 'waits on MAX']);
  expect(await filtered([], ['private', 'closed'])).toEqual(['closed', 'mine']);
  expect(await filtered(['max'], ['unattended'])).toEqual(['waits on MAX']);
  expect(await names(conversationSets.mine(reader))).toEqual(['mine']);
  expect(await countConversations(conversationSets.queue(reader), 100)).toBe(2);
  expect(await countConversations(conversationSets.mineUnread(reader), 100)).toBe(1);
});

it('notifies the queue once, then only whoever holds or receives the conversation', async () => {
  const office = await newCompany();
  const { anna, boris, dina, egor, vera } = office.employees;
  const owners = {};
  for (const [name, { id }] of Object.entries(office.employees)) {
    // The real trigger pushes too, and would clear a token that the relay does not know.
    const pushToken = await post<string>(`${urlOf(testPorts().push)}/register`, { token: null });
    owners[pushToken] = name;
    await collection(db(), 'devices')
      .doc(`${id}_phone`)
      .set({
        v: 1,
        companyId: office.id,
        userId: id,
        pushToken,
        language: name === 'boris' ? 'ru' : 'en',
        registrationState: 'registered',
        lastError: null,
        reportedAt: Timestamp.now(),
      });
  }
  const muted = { id: egor.id, companyId: office.id, muteUnattended: true };
  await savePreferences((await clientOf(egor)).backend, muted);
  await changeUser(dina, { active: false });

  async function pushesFor(messageId) {
    const sent = [];
    const send = async (token, { title, body }: any) => (
      sent.push(`${owners[token]} | ${title} | ${body}`),
      'sent' as const
    );
    await followConversation(
      { ...testServer(), push: { send } },
      await stored('messages', messageId),
    );
    return sent.sort();
  }
  const says = (text) => customerSays(office, { address: 'maria', name: 'Maria', text });
  const { conversationId, messageId } = await says('Is it oak?');
  const latestTurn = async () =>
    (await stored('clientConversations', conversationId)).turn.messageId;

  expect(await pushesFor(messageId)).toEqual([
    'anna | Maria | Waiting for an agent: Is it oak?',
    'boris | Maria | Ждёт оператора: Is it oak?',
    'vera | Maria | Waiting for an agent: Is it oak?',
  ]);
  expect(await pushesFor((await says('Anyone?')).messageId)).toEqual([]);
  await act(egor, 'inbox.take', { conversationId });
  expect(await pushesFor(await latestTurn())).toEqual([]);
  expect(await pushesFor((await says('Or ash?')).messageId)).toEqual(['egor | Maria | Or ash?']);
  await act(egor, 'inbox.transfer', { conversationId, toUserId: anna.id, note: '' });
  expect(await pushesFor(await latestTurn())).toEqual([
    'anna | Maria | Transferred to you: Or ash?',
  ]);
  await act(anna, 'inbox.transfer', { conversationId, toUserId: boris.id, note: '' });
  await act(vera, 'supervisor.takeOver', { conversationId });
  expect(await pushesFor(await latestTurn())).toEqual([
    'boris | Maria | Руководитель забрал этот диалог',
  ]);
});

import { afterEach, beforeEach, expect, test } from 'vitest';
import type { CallPush, MessagePush, Push } from '@schemas/push';
import type { PushGateway } from '@/platform/push-gateway';
import type { PushSender } from '../../functions/src/push/push-sender';

interface PushHalves {
  sender: () => PushSender;
  /** The gateway of one more phone. */
  newGateway: () => PushGateway;
}

const PATIENTLY = { timeout: 20_000 };

const call: CallPush = {
  type: 'call',
  userId: 'anna',
  event: 'incoming',
  callId: 'call-1',
  remoteNumber: '+74955550117',
  startedAt: Date.now(),
};

const message: MessagePush = {
  type: 'message',
  userId: 'anna',
  kind: 'team',
  conversationId: 'chat-1',
  messageId: 'message-1',
  title: 'Борис Лебедев',
  body: 'Two lines,\n"quotes" & <tags> 👍',
};

function inboxOf(gateway: PushGateway) {
  const inbox = { calls: [] as Push[], messages: [] as Push[] };
  gateway.onIncomingCall((push) => inbox.calls.push(push));
  gateway.onMessage((push) => inbox.messages.push(push));
  return inbox;
}

/** What Offhook needs of a push service. Call it in a Vitest file with both halves of yours. */
export function testPushContract({ sender, newGateway }: PushHalves) {
  let phone: PushGateway, other: PushGateway;
  beforeEach(() => void ([phone, other] = [newGateway(), newGateway()]));
  afterEach(() => Promise.all([phone.unregister(), other.unregister()]));

  test('each kind of push reaches its own handler, unchanged', async () => {
    const inbox = inboxOf(phone);
    const token = await phone.register();
    expect(await sender().send(token, call)).toBe('sent');
    expect(await sender().send(token, message)).toBe('sent');
    await expect.poll(() => inbox, PATIENTLY).toEqual({ calls: [call], messages: [message] });
  });

  test('a push reaches only the phone whose token it names', async () => {
    const inboxes = [phone, other].map(inboxOf);
    await sender().send(await phone.register(), call);
    await sender().send(await other.register(), message);
    await expect
      .poll(() => inboxes, PATIENTLY)
      .toEqual([
        { calls: [call], messages: [] },
        { calls: [], messages: [message] },
      ]);
  });

  test('the push that wakes the app waits for its first handler', async () => {
    const [messages, calls] = [[], []];
    phone.onMessage((push) => messages.push(push));
    const token = await phone.register();
    await sender().send(token, call);
    await sender().send(token, message);
    await expect.poll(() => messages, PATIENTLY).toEqual([message]);

    phone.onIncomingCall((push) => calls.push(push));
    await expect.poll(() => calls, PATIENTLY).toEqual([call]);
  });

  test('registering again doubles nothing, and a removed handler hears nothing', async () => {
    const inbox = inboxOf(phone);
    phone.onIncomingCall((push) => inbox.calls.push(push))();
    await phone.register();
    const token = await phone.register();
    await sender().send(token, call);
    await sender().send(token, message);
    await expect.poll(() => inbox, PATIENTLY).toEqual({ calls: [call], messages: [message] });
  });

  test('a revoked token is gone, and the next account gets a new one', async () => {
    const inbox = inboxOf(phone);
    const revoked = await phone.register();
    await phone.unregister();
    const next = await phone.register();

    expect(await sender().send(revoked, call)).toBe('gone');
    await sender().send(next, message);
    await expect.poll(() => inbox, PATIENTLY).toEqual({ calls: [], messages: [message] });
  });
}

import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { testAccount } from '../../../test/support/account';
import { newMessage } from '../../../test/support/new-message';
import { startOutbox } from './outbox';

const fate = fc.record({
  arrives: fc.boolean(),
  answer: fc.constantFrom('true', 'true', 'error', 'none'),
  afterMs: fc.constantFrom(0, 300, 7000, 20_000, 90_000),
});
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ send: fc.constantFrom('x', 'y'), withFile: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ waitMs: fc.constantFrom(0, 200, 3000, 15_000, 70_000) }) },
  { weight: 2, arbitrary: fc.record({ online: fc.boolean() }) },
  fc.constant({ restart: true }),
  fc.constant({ retry: true }),
);

/** A phone that can be killed, and a server that meets each request with the next fate. */
function world(fates) {
  const server = new Map();
  const everFailed = new Set();

  const request = (store) =>
    new Promise<any>((resolve, reject) => {
      const { arrives, answer, afterMs } = fates.shift() ?? { arrives: true, answer: 'true' };
      setTimeout(() => {
        const result = arrives ? store() : null;
        if (arrives && answer === 'true') resolve(result);
        else if (answer !== 'none') reject(new Error('Lost'));
      }, afterMs);
    });
  const courier = {
    deliver: (message) => request(() => server.has(message.id) || server.set(message.id, message)),
    upload: (_message, file) => request(() => `stored/${file.id}`),
    release: async () => {},
  };

  function boot(account) {
    const outbox = startOutbox(account, courier);
    const failed = () =>
      outbox.store.getState().items.filter((item) => item.sendState === 'failed');
    outbox.store.subscribe(() => failed().forEach(({ text }) => everFailed.add(text)));
    function restart() {
      account.kill();
      return boot(testAccount({ storage: account.storage, ...account.network.getState() }));
    }
    return { account, outbox, failed, restart };
  }
  return { server, everFailed, phone: boot(testAccount()) };
}

afterEach(() => void vi.useRealTimers());

it('delivers each message once and in order, or shows it as failed, whatever goes wrong', async () => {
  const scenario = [
    fc.array(step, { maxLength: 50, size: 'max' }),
    fc.array(fate, { maxLength: 40, size: 'max' }),
  ] as const;
  const property = fc.asyncProperty(...scenario, async (steps: any[], fates) => {
    vi.useFakeTimers().clearAllTimers();
    const { server, everFailed, phone: first } = world([...fates]);
    const written = [];
    let phone = first;

    for (const { send, withFile, waitMs, online, restart, retry } of steps) {
      if (send) {
        written.push(newMessage(`m${written.length}`, { conversationId: send, withFile }));
        await phone.outbox.send(written.at(-1));
      }
      if (waitMs !== undefined) await vi.advanceTimersByTimeAsync(waitMs);
      if (online !== undefined) phone.account.network.setState({ online });
      if (restart) phone = phone.restart();
      if (retry) phone.failed().forEach(({ id }) => phone.outbox.retry(id));
    }
    phone.account.network.setState({ online: true });
    await vi.advanceTimersByTimeAsync(86_400_000);

    const texts = (messages) => messages.map(({ text }) => text);
    const arrived = [...server.values()];
    expect(new Set(texts(arrived)).size).toBe(arrived.length);
    expect(new Set(texts([...arrived, ...phone.failed()]))).toEqual(new Set(texts(written)));
    expect(phone.outbox.unsentCount()).toBe(phone.failed().length);
    expect(arrived.flatMap(({ attachments }) => attachments).every(({ url }) => url)).toBe(true);

    // Only a failed message, or an upload that a text would have to wait for, may be overtaken.
    const place = ({ text }) => texts(arrived).indexOf(text);
    const overtaken = written.filter((earlier, index) =>
      written.slice(index + 1).some((later) => {
        const mayPass =
          everFailed.has(earlier.text) || earlier.attachments.length > later.attachments.length;
        const passed = place(later) >= 0 && place(later) < place(earlier);
        return later.conversationId === earlier.conversationId && passed && !mayPass;
      }),
    );
    expect(overtaken).toEqual([]);
  });
  await fc.assert(property, { numRuns: 300 });
});

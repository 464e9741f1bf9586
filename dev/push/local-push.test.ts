import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { testPushContract } from '../../test/contracts/push';
import { memoryStorage } from '../../test/support/memory-storage';
import { urlOf } from '../stack/addresses';
import { findFreePorts } from '../stack/free-ports';
import { post } from '../world/post';
import { localPushGateway } from './push-gateway';
import { localPushSender } from './push-sender';
import { startPushRelay } from './relay';

let ports, stop;
beforeAll(async () => {
  ports = await findFreePorts();
  await startPushRelay({ ports, stateDir: '', pages: 'none', onStop: (fn) => (stop = fn) });
});
afterAll(() => stop());

testPushContract({
  sender: () => localPushSender(ports),
  newGateway: () => localPushGateway(ports, memoryStorage()),
});

test('a phone that was off is woken for its messages, but not for a call long over', async () => {
  const token = await post<string>(`${urlOf(ports.push)}/register`, { token: null });
  const sender = localPushSender(ports);
  vi.setSystemTime(Date.now() - 60_000);
  await sender.send(token, { type: 'call' } as any);
  await sender.send(token, { type: 'message' } as any);
  vi.useRealTimers();

  const happened = [];
  const storage = memoryStorage({ 'local-push-token': token });
  const gateway = localPushGateway(ports, storage, () => happened.push('woken'));
  gateway.onIncomingCall(({ type }) => happened.push(type));
  gateway.onMessage(({ type }) => happened.push(type));
  await vi.waitFor(() => expect(happened).toEqual(['woken', 'message']), 20_000);
  await gateway.unregister();
});

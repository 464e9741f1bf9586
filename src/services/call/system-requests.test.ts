import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { followSystemRequests } from './system-requests';

test('a "Call back" that starts the app waits for the line', async () => {
  const request = { type: 'call-back', number: '102' } as const;
  const line = createStore<any>(() => ({ registrationState: 'registering' }));
  const subscribe = (listener) => (listener(request), () => {});
  const { store } = followSystemRequests({ subscribe }, line);
  await settle();
  expect(store.getState().request).toBeNull();
  line.setState({ registrationState: 'registered' });
  await settle();
  expect(store.getState().request).toBe(request);
});

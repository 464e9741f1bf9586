import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from './api';
import { createChat } from './chat';
import { savedIn } from './saved';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function visit() {
  const server = { messages: [], calls: [], failure: null };
  const saved = savedIn(() => {
    throw new Error('Storage is blocked');
  }, '');
  async function api(name, { key, text }) {
    server.calls.push(name);
    if (server.failure) throw server.failure;
    if (name !== 'send') return { messages: server.messages, hasMore: false, cursor: Date.now() };
    server.messages.push({ id: key, mine: true, text, files: [], sentAt: Date.now() });
    return server.messages.at(-1);
  }
  const load = () => createChat(api, saved, () => false);
  return { server, load, chat: load() };
}

const say = (chat, text, files = []) => chat.send({ text, replyToId: null, quote: null }, files);
const minutes = (count) => vi.advanceTimersByTimeAsync(count * 60_000);

test('the chat asks nothing before the visitor writes, and less often as it goes quiet', async () => {
  const { chat, server } = visit();
  async function callsInAMinute() {
    server.calls = [];
    await minutes(1);
    return server.calls.length;
  }
  expect(await callsInAMinute()).toBe(0);
  chat.setOpen(true);
  say(chat, 'Hello');
  expect(await callsInAMinute()).toBeGreaterThan(30);
  await minutes(60);
  expect(await callsInAMinute()).toBe(6);
  chat.setOpen(false);
  expect(await callsInAMinute()).toBe(1);
});

test('messages wait out any outage and then go in order', async () => {
  const { chat, server } = visit();
  server.failure = new TypeError('Failed to fetch');
  for (const text of ['One', 'Two']) say(chat, text);
  await minutes(30);
  expect(chat.store.get().trouble).toBe('offline');
  server.failure = null;
  await minutes(1);
  expect(chat.store.get()).toMatchObject({
    trouble: null,
    unsent: [],
    messages: [{ text: 'One' }, { text: 'Two' }],
  });
});

test('a message that the server keeps refusing stays for a retry and holds up no other', async () => {
  const { chat, server } = visit();
  server.failure = new ApiError(500);
  say(chat, 'One');
  await minutes(1);
  server.failure = null;
  say(chat, 'Two');
  await minutes(1);
  expect(chat.store.get().unsent).toMatchObject([{ text: 'One', failed: true }]);
  chat.retry(chat.store.get().unsent[0].key);
  await minutes(1);
  expect(server.messages).toMatchObject([{ text: 'Two' }, { text: 'One' }]);
});

test('after a reload the text is still sent, and the visitor learns that the file was not', async () => {
  const { chat, server, load } = visit();
  server.failure = new TypeError('Failed to fetch');
  say(chat, 'The plan', [new File([''], 'plan.pdf')]);
  await minutes(1);
  vi.clearAllTimers();
  server.failure = null;
  const reloaded = load();
  await minutes(1);
  expect(reloaded.store.get()).toMatchObject({
    notice: 'filesLost',
    messages: [{ text: 'The plan' }],
  });
});

test('on the next page of the site a fresh chat is still polled quickly', async () => {
  const { chat, server, load } = visit();
  say(chat, 'Hello');
  await vi.advanceTimersByTimeAsync(0);
  vi.clearAllTimers();
  Object.assign(server, { messages: [], calls: [] });
  load();
  await minutes(1);
  expect(server.calls.length).toBeGreaterThan(30);
});

test('a file that was moved after it was picked holds up neither its text nor the next message', async () => {
  const { chat } = visit();
  const moved = {
    name: 'plan.pdf',
    slice: () => ({ arrayBuffer: () => Promise.reject(new Error('Not found')) }),
  };
  say(chat, 'The plan', [moved]);
  say(chat, 'Next');
  await minutes(1);
  expect(chat.store.get()).toMatchObject({
    notice: 'filesLost',
    unsent: [],
    messages: [{ text: 'The plan' }, { text: 'Next' }],
  });
});

import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { callReportSchema, isMissed, leavesRow } from '@schemas/call-record';
import { testAccount } from '../../../test/support/account';
import { startCallLog } from './call-log';
import { outcomeOf } from './outcome';
import { mergeRows, PAGE_SIZE } from './rows';
import { toReport } from './to-report';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

const ended = (n, rest = {}): any => ({
  id: `c${n}`,
  direction: 'in',
  remoteNumber: '102',
  startedAt: n * 60_000,
  connectedAt: null,
  endedAt: n * 60_000 + 9000,
  reason: 'remote-hung-up',
  ...rest,
});
const many = (count) => Array.from({ length: count }, (_, n) => ended(n + 1));

function fakeServer(calls = []) {
  const watchers = new Set<() => void>();
  const server = {
    rows: mergeRows<any>(calls.map(toReport)),
    set(rows) {
      server.rows = mergeRows(rows);
      watchers.forEach((tell) => tell());
    },
    report: vi.fn(async (reports) => {
      server.set([...reports.filter(leavesRow), ...server.rows]);
      return server.rows.filter((row) => reports.some(({ callId }) => callId === row.callId));
    }),
    watch(filter, count, observer) {
      const fitting = () => server.rows.filter((row) => filter === 'all' || isMissed(row));
      const tell = () => setTimeout(() => observer.next(fitting().slice(0, count)));
      watchers.add(tell);
      tell();
      return () => watchers.delete(tell);
    },
  };
  return server;
}

async function open(server, options = {}, filter: 'all' | 'missed' = 'all') {
  const phone = testAccount(options);
  const watch = phone.network.getState().online ? server.watch : () => () => {};
  const log = startCallLog(phone, { report: server.report, watch });
  const list = log.open(filter);
  await pass(5);
  const items = () => list.store.getState().items;
  async function scrollToEnd() {
    for (let page = 0; page < 10; page++) await (list.loadMore(), pass(5));
  }
  return { ...phone, ...log, items, scrollToEnd, ids: () => items().map((row) => row.callId) };
}

test.each([
  [{ connectedAt: 1, reason: 'transferred' }, 'incoming'],
  [{ reason: 'declined' }, 'declined'],
  [{ reason: 'turned-away' }, 'missed'],
  [{ reason: 'not-encrypted' }, 'missed'],
  [{ direction: 'out', connectedAt: 1, reason: 'media-lost' }, 'outgoing'],
  [{ direction: 'out', reason: 'hung-up' }, 'cancelled'],
  [{ direction: 'out', reason: 'busy' }, 'busy'],
  [{ direction: 'out', reason: 'no-answer' }, 'no-answer'],
  [{ direction: 'out', reason: 'remote-declined' }, 'declined'],
  [{ direction: 'out', reason: 'not-found' }, 'failed'],
])('%j is logged as %s', (call, word) => {
  expect(outcomeOf(toReport(ended(0, call)) as any)).toBe(word);
});

test('a far end’s odd text or a jump of the clock cannot make a report invalid', () => {
  const long = 'x'.repeat(5000);
  for (const odd of [{ id: long, remoteNumber: long }, { id: '' }, { connectedAt: 9e12 }]) {
    expect(callReportSchema.safeParse(toReport(ended(1, odd))).error).toBeUndefined();
  }
});

test('calls made offline survive a restart, and are all reported when the network returns', async () => {
  const server = fakeServer();
  const before = await open(server, { online: false });
  await before.record([...many(120), ended(120), ended(121, { reason: 'answered-elsewhere' })]);
  await before.close();

  const log = await open(server, { storage: before.storage, online: false });
  expect([log.ids()[0], log.unsentCount()]).toEqual(['c120', 120]);
  server.report.mockRejectedValueOnce(new Error('offline'));
  log.network.setState({ online: true });
  await pass(20_000);
  expect([server.rows.length, log.unsentCount(), log.ids()[0]]).toEqual([120, 0, 'c120']);
  expect(await log.saved.kept.names('')).toEqual([]);
});

test('a call that cannot be read at start is read again, and reported', async () => {
  const server = fakeServer();
  const { storage, record } = await open(server, { online: false });
  await record([ended(1)]);
  const reads = vi.spyOn(storage, 'getItem').mockRejectedValue(new Error('database is locked'));
  await open(server, { storage });
  reads.mockRestore();
  await pass(60_000);
  expect(server.rows).toHaveLength(1);
});

test('a session that ends sends what waits in one last request, and keeps it if that fails', async () => {
  const server = fakeServer();
  server.report.mockRejectedValue(new Error('refused'));
  const log = await open(server);
  await log.record([ended(1)]);
  await pass(5);
  await log.close();
  server.report.mockClear();

  await expect(log.reportLast([ended(2)])).rejects.toThrow('refused');
  await pass(600_000);
  expect(server.report.mock.calls).toEqual([[[ended(2), ended(1)].map(toReport)]]);
  expect(await log.saved.kept.names('')).toHaveLength(1);
});

test('the server’s word replaces the phone’s: it adds, corrects and removes rows', async () => {
  const server = fakeServer([ended(1), ended(2, { connectedAt: 121_000 })]);
  const log = await open(server);
  await log.record([ended(2), ended(3)]);
  await pass(5);
  expect(log.items().map((row) => row.result)).toEqual(['missed', 'answered', 'missed']);

  server.set(server.rows.slice(1));
  await pass(5);
  expect(log.ids()).toEqual(['c2', 'c1']);
  expect((await open(server, {}, 'missed')).ids()).toEqual(['c1']);
});

test('a long history is paged, saved up to a bound, and opened by its first page', async () => {
  const server = fakeServer(many(5000));
  const online = await open(server);
  expect(online.items()).toHaveLength(PAGE_SIZE);
  await online.scrollToEnd();
  expect(online.items()).toHaveLength(5000);

  const reads = vi.spyOn(online.storage, 'getItem');
  const offline = await open(server, { storage: online.storage, online: false });
  expect([offline.ids()[0], offline.items().length]).toEqual(['c5000', PAGE_SIZE]);
  expect(reads).toHaveBeenCalledOnce();
  await offline.scrollToEnd();
  expect(offline.items()).toHaveLength(500);
});

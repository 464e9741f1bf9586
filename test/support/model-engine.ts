import type { EngineCall, SipEngine } from '@/platform/sip-engine';

/**
 * The rules of `SipEngine` with no SIP behind them, and a far end for the test to play.
 * With `lagging`, commands, events and replies each wait in a queue until the test moves it on,
 * as they do between JavaScript and the phone's engine.
 */
export function modelEngine({ lagging = false } = {}) {
  const calls = new Map<string, EngineCall>();
  const everEnded = new Map();
  const journal = new Map();
  const listeners = new Set<(event) => void>();
  const queues = { commands: [], events: [], replies: [] };
  const given = [];
  let line = { registrationState: 'unregistered', lastError: null };

  const through = (queue, task) => (lagging ? queues[queue].push(task) : task());
  const emit = (event) => {
    const hearing = [...listeners];
    through('events', () => hearing.forEach((hear) => listeners.has(hear) && hear(event)));
  };
  const waits = (call) => call.direction === 'in' && !call.answerWanted && !call.connectedAt;
  const inProgress = () => [...calls.values()].find((call) => !waits(call));

  function change(id, changes) {
    if (!calls.has(id)) return;
    calls.set(id, { ...calls.get(id), ...changes });
    emit({ type: 'call', call: calls.get(id) });
  }
  function end(id, reason) {
    if (!calls.has(id)) return;
    const { direction, remoteNumber, startedAt, connectedAt } = calls.get(id);
    const call = {
      id,
      direction,
      remoteNumber,
      startedAt,
      connectedAt,
      endedAt: Date.now(),
      reason,
    };
    calls.delete(id);
    [journal, everEnded].forEach((ended) => ended.set(id, call));
    emit({ type: 'ended', call });
  }
  function begin(id, direction, remoteNumber, phase) {
    if (calls.has(id) || everEnded.has(id)) return;
    const refused = calls.size === 2 || (direction === 'out' && inProgress());
    const flags = { answerWanted: false, muted: false, held: false, heldByRemote: false };
    const call = { id, direction, remoteNumber, phase, startedAt: Date.now(), connectedAt: null };
    calls.set(id, { ...call, ...flags, transferring: false, reconnecting: false });
    if (refused) end(id, direction === 'in' ? 'turned-away' : 'failed');
    else change(id, {});
  }
  function setLine(registrationState, lastError = null) {
    line = { registrationState, lastError };
    emit({ type: 'line', line });
  }

  const rules = {
    dial: (id, number) => begin(id, 'out', number, 'dialing'),
    expectCall: (id, number) => begin(id, 'in', number, 'expected'),
    withdrawCall: (id, reason) => calls.get(id)?.phase === 'expected' && end(id, reason),
    hangUp: (id) => calls.has(id) && end(id, waits(calls.get(id)) ? 'declined' : 'hung-up'),
    answer(id) {
      if (!calls.has(id) || !waits(calls.get(id))) return;
      end(inProgress()?.id, 'hung-up');
      change(id, { answerWanted: true });
    },
    setMuted: (id, muted) => change(id, { muted }),
    setHeld: (id, held) => calls.get(id)?.connectedAt && change(id, { held }),
    transfer: (id) => calls.get(id)?.connectedAt && change(id, { transferring: true }),
    forget: (ids) => ids.forEach((id) => journal.delete(id)),
    snapshot: () => ({ line, calls: [...calls.values()], journal: [...journal.values()] }),
  };
  const unmodelled = [
    'start',
    'stop',
    'retry',
    'probe',
    'networkChanged',
    'pauseUntil',
    'sendDigit',
  ];
  const commands = [...Object.keys(rules), ...unmodelled].map((name) => [
    name,
    (...values) =>
      new Promise((resolve) => {
        given.push([name, ...values]);
        through('commands', () => {
          const reply = rules[name]?.(...values);
          through('replies', () => resolve(reply));
        });
      }),
  ]);
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };

  return {
    engine: { ...Object.fromEntries(commands), subscribe } as SipEngine,
    /** The arguments of each command of this name so far. */
    given: (name) => given.filter(([command]) => command === name).map(([, ...values]) => values),
    /** The shade's buttons, which do not pass through JavaScript. */
    shade: rules,
    calls,
    journal,
    everEnded,
    queues,
    emit,
    setLine,
    change,
    end,
    invite(id, number = '102') {
      if (calls.get(id)?.phase === 'expected') change(id, { phase: 'offered' });
      else begin(id, 'in', number, 'offered');
    },
    connect() {
      const call = inProgress();
      if (!call || ['expected', 'connected'].includes(call.phase)) return;
      change(call.id, { phase: 'connected', answerWanted: false, connectedAt: Date.now() });
    },
  };
}

import type { EndedCall, EngineCall } from '@/platform/sip-engine';
import { onPush } from './on-push';
import { commandFor } from './phases';
import {
  isRinging,
  liveCalls,
  type Call,
  type CallEvent,
  type CallState,
  type Step,
} from './state';

type EventOf<Type> = Extract<CallEvent, { type: Type }>;

const quietly = (state: CallState): Step => ({ state, commands: [] });

function find(state: CallState, callId: string): Call | undefined {
  return liveCalls(state).find((call) => call.id === callId);
}

function without(state: CallState, callId: string): CallState {
  return {
    ...state,
    active: state.active?.id === callId ? null : state.active,
    ringing: state.ringing.filter((call) => call.id !== callId),
  };
}

/** A call in progress takes the one place there is: the engine has ended or refused the other. */
function put(state: CallState, news: EngineCall & Partial<Call>): CallState {
  const known = find(state, news.id) ?? { quality: null, extension: null, transferFailed: false };
  const call = { ...known, ...news };
  const rest = without(state, call.id);
  if (!isRinging(call)) return { ...rest, active: call, ended: null };
  return { ...rest, ringing: [...rest.ringing, call].sort((a, b) => a.startedAt - b.startedAt) };
}

function amend(state: CallState, callId: string, changes: Partial<Call>): CallState {
  const call = find(state, callId);
  return call ? put(state, { ...call, ...changes }) : state;
}

/** The call shows before the engine confirms it, so a second tap finds the line taken. */
function onDial(state: CallState, { callId, to, now }: EventOf<'dial'>): Step {
  if (liveCalls(state).length > 0) return quietly(state);
  const dialled = put(state, {
    id: callId,
    direction: 'out',
    remoteNumber: to.number,
    extension: to.extension,
    phase: 'dialing',
    answerWanted: false,
    muted: false,
    held: false,
    heldByRemote: false,
    transferring: false,
    reconnecting: false,
    startedAt: now,
    connectedAt: null,
  });
  return { state: dialled, commands: [['dial', callId, to.number]] };
}

function onWish(state: CallState, { callId, wish }: EventOf<'wish'>): Step {
  const call = find(state, callId);
  const command = call && commandFor(call, wish);
  if (!command) return quietly(state);
  const changes = {
    ...(wish.type === 'send-extension' && { extension: null }),
    ...(wish.type === 'transfer' && { transferFailed: false }),
  };
  return { state: amend(state, callId, changes), commands: [command] };
}

function onEnded(state: CallState, call: EndedCall): CallState {
  return { ...without(state, call.id), ended: state.active?.id === call.id ? call : state.ended };
}

function onSnapshot(state: CallState, { calls, overtaken }: EventOf<'snapshot'>): CallState {
  const isCurrent = ({ id }: EngineCall): boolean => !overtaken.has(id);
  const gone = liveCalls(state).filter((call) => !calls.some(({ id }) => id === call.id));
  const rest = gone.filter(isCurrent).reduce((next, { id }) => without(next, id), state);
  return calls.filter(isCurrent).reduce(put, rest);
}

/** The call machine. The engine has the last word on every call; this decides what to ask of it. */
export function transition(state: CallState, event: CallEvent): Step {
  switch (event.type) {
    case 'dial':
      return onDial(state, event);
    case 'wish':
      return onWish(state, event);
    case 'push':
      return onPush(state, event.push, event.now);
    case 'call':
      return quietly(put(state, event.call));
    case 'ended':
      return quietly(onEnded(state, event.call));
    case 'snapshot':
      return quietly(onSnapshot(state, event));
    case 'quality':
      return quietly(amend(state, event.callId, { quality: event.quality }));
    case 'transfer-failed':
      return quietly(amend(state, event.callId, { transferFailed: true }));
    case 'dismiss':
      return quietly({ ...state, ended: null });
  }
}

import { setTimeout as pause } from 'node:timers/promises';
import type { ChannelProblem } from '@schemas/actions/channels';
import type { Channel } from '@schemas/conversation';
import type { Delivery } from '@schemas/message';
import type { Server } from '../../core/server';
import { problemOf } from '../channel-error';
import { sendMail } from '../email/send';
import { sendToMax } from '../max/send';
import { sendToVisitor } from '../web/send';
import { Lease, LeaseLostError } from './lease';
import { loadReply, type Reply, type Sender } from './reply';
import { reportFailure } from './report-failure';

/** A reply that keeps killing its worker must not hold up those behind it. */
const MAX_CRASHES = 3;

const SENDERS: Record<Channel, Sender> = { web: sendToVisitor, max: sendToMax, email: sendMail };

/** An agent can act on few causes. The administrator sees the exact one. */
const REASONS: Partial<Record<ChannelProblem['kind'], Delivery['reason']>> = {
  'not-configured': 'not-configured',
  'not-public': 'not-configured',
  certificate: 'not-configured',
  encryption: 'not-configured',
  credentials: 'not-configured',
  unreachable: 'unreachable',
  'too-large': 'too-large',
  blocked: 'blocked',
};

function deliveryOf(problem: ChannelProblem | null): Delivery {
  if (!problem) return { state: 'delivered', reason: null };
  if (problem.kind === 'unconfirmed') return { state: 'unconfirmed', reason: null };
  return { state: 'failed', reason: REASONS[problem.kind] ?? 'refused' };
}

async function send(server: Server, reply: Reply, lease: Lease): Promise<ChannelProblem | null> {
  if (lease.inDoubt) return { kind: 'unconfirmed', detail: '' };
  if (lease.crashes >= MAX_CRASHES) return { kind: 'unreachable', detail: '' };
  const tryToSend = SENDERS[reply.link.channel](server, reply, lease);

  for (let tries = 0; ; tries++) {
    try {
      await tryToSend();
      return null;
    } catch (error) {
      if (error instanceof LeaseLostError) throw error;
      const problem = problemOf(error);
      if (lease.inDoubt) return { ...problem, kind: 'unconfirmed' };
      const delay = server.retryDelaysMs[tries];
      if (problem.kind !== 'unreachable' || delay === undefined) return problem;
      await lease.renew();
      await pause(delay);
    }
  }
}

/** Sends a conversation's waiting replies in order, unless another worker is doing so. */
export async function drain(server: Server, conversationId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const lease = await Lease.take(server.db, conversationId);
    if (!lease) return;
    const reply = await loadReply(server, lease.messageId);
    if (!reply) {
      hasMore = await lease.finish({ state: 'failed', reason: 'refused' });
      continue;
    }
    const problem = await send(server, reply, lease);
    const { replyToId, quote } = reply.message;
    hasMore = await lease.finish(deliveryOf(problem), { replyToId, quote });
    if (problem) await reportFailure(server, reply.message, problem);
  }
}

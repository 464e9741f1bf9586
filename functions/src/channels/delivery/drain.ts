import { setTimeout as pause } from 'node:timers/promises';
import type { ChannelProblem } from '@schemas/actions/channels';
import type { Channel } from '@schemas/conversation';
import type { Delivery } from '@schemas/message';
import type { Server } from '../../core/server';
import { followConversation } from '../../inbox';
import { problemOf } from '../channel-error';
import { sendMail } from '../email/send';
import { inTransferSlot } from '../files/transfer-slot';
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

function deliveryOf(problem: ChannelProblem | null, mayHaveArrived: boolean): Delivery {
  if (!problem) return { state: 'delivered', reason: null };
  if (mayHaveArrived) return { state: 'unconfirmed', reason: null };
  return { state: 'failed', reason: REASONS[problem.kind] ?? 'refused' };
}

async function send(server: Server, reply: Reply, lease: Lease): Promise<ChannelProblem | null> {
  if (lease.inDoubt) return { kind: 'unconfirmed', detail: '' };
  const tryToSend = SENDERS[reply.link.channel](server, reply, lease);
  const hasFiles = reply.message.attachments.length > 0;

  for (let tries = 0; ; tries++) {
    const sentBefore = lease.partsSent;
    try {
      await (hasFiles ? inTransferSlot(tryToSend) : tryToSend());
      return null;
    } catch (error) {
      if (error instanceof LeaseLostError) throw error;
      const problem = problemOf(error);
      if (lease.inDoubt) return { ...problem, kind: 'unconfirmed' };
      // Each part gets the full patience.
      if (lease.partsSent > sentBefore) tries = 0;
      const delay = server.retryDelaysMs[tries];
      if (problem.kind !== 'unreachable' || delay === undefined) return problem;
      await lease.renew();
      await pause(delay);
    }
  }
}

/** Settles the leased reply one way or the other. Tells whether more replies wait. */
async function deliver(server: Server, lease: Lease): Promise<boolean> {
  const reply = lease.crashes < MAX_CRASHES ? await loadReply(server, lease.messageId) : null;
  const problem: ChannelProblem | null = reply
    ? await send(server, reply, lease)
    : { kind: 'unreachable', detail: '' };
  const mayHaveArrived = lease.inDoubt || lease.partsSent > 0 || !!reply?.link.partsSent;
  const quoted = reply
    ? { replyToId: reply.message.replyToId, quote: reply.message.quote }
    : undefined;

  const hasMore = await lease.finish(deliveryOf(problem, mayHaveArrived), quoted);
  if (problem) await reportFailure(server, lease.messageId, problem);
  else if (reply) await followConversation(server, reply.message);
  return hasMore;
}

/** Sends a conversation's waiting replies in order, unless another worker is doing so. */
export async function drain(server: Server, conversationId: string): Promise<void> {
  let lease: Lease | null;
  do lease = await Lease.take(server.db, conversationId);
  while (lease && (await deliver(server, lease)));
}

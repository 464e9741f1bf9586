import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { Delivery, Message } from '@schemas/message';
import { collection, one } from '../../core/documents';
import { ChannelError } from '../channel-error';
import { channelLinks } from '../links';
import { deliveryQueues, type DeliveryQueue } from './queue';

/** Longer than any one step of a send may take. Each step renews it. */
const LEASE_MS = 180_000;

export class LeaseLostError extends Error {}

const leaseEnd = (): Timestamp => Timestamp.fromMillis(Date.now() + LEASE_MS);

/** The sole right to send the first reply of a conversation's queue. */
export class Lease {
  private readonly id = randomUUID();
  readonly messageId: string;
  /** How many workers died on this reply before. */
  readonly crashes: number;
  /** The provider may have the reply. From the start, if the worker before died while asking. */
  inDoubt: boolean;
  lastSentAt: number;
  /** Under this lease. */
  partsSent = 0;

  private constructor(
    private readonly db: Firestore,
    private readonly ref: ReturnType<ReturnType<typeof deliveryQueues>['doc']>,
    queue: DeliveryQueue,
  ) {
    this.messageId = queue.waiting[0]!;
    this.crashes = queue.starts ?? 0;
    this.inDoubt = queue.inDoubt ?? false;
    this.lastSentAt = queue.lastSentAt ?? 0;
  }

  /** Null if nothing waits, or another worker is at it. */
  static take(db: Firestore, conversationId: string): Promise<Lease | null> {
    const ref = deliveryQueues(db).doc(conversationId);
    return db.runTransaction(async (tx) => {
      const queue = one(await tx.get(ref));
      if (!queue?.waiting[0] || (queue.leaseId && queue.dueAt! > Date.now())) return null;
      const lease = new Lease(db, ref, queue);
      await lease.mark(tx, { delivery: { state: 'sending', reason: null } });
      tx.update(ref, { leaseId: lease.id, dueAt: leaseEnd(), starts: lease.crashes + 1 });
      return lease;
    });
  }

  /** A bounce can overtake the end of a send, and then it stands. */
  private async mark(
    tx: Transaction,
    changes: Partial<Pick<Message, 'delivery' | 'replyToId' | 'quote'>>,
  ): Promise<void> {
    const ref = collection(this.db, 'messages').doc(this.messageId);
    const reply = one(await tx.get(ref));
    if (!reply || reply.delivery?.reason === 'bounced') return;
    tx.update(ref, { ...changes, changedAt: FieldValue.serverTimestamp() });
  }

  private whileHeld<Result>(
    work: (tx: Transaction, queue: DeliveryQueue) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.db.runTransaction(async (tx) => {
      const queue = one(await tx.get(this.ref));
      if (queue?.leaseId !== this.id) throw new LeaseLostError();
      return work(tx, queue);
    });
  }

  async renew(inDoubt = false): Promise<void> {
    await this.whileHeld((tx) => void tx.update(this.ref, { inDoubt, dueAt: leaseEnd() }));
    this.inDoubt = inDoubt;
  }

  /** Brackets the one step whose outcome a crash would hide. `send` gives the provider's id. */
  async handOver(send: () => Promise<string | void>): Promise<void> {
    await this.renew(true);
    const providerId = await send().catch(async (error: unknown) => {
      // A refused request counts towards the provider's rate limit too.
      this.lastSentAt = Date.now();
      if (error instanceof ChannelError) await this.renew();
      throw error;
    });
    this.lastSentAt = Date.now();
    this.partsSent += 1;
    await this.whileHeld((tx) => {
      tx.update(this.ref, { inDoubt: false, dueAt: leaseEnd(), lastSentAt: Timestamp.now() });
      tx.update(channelLinks(this.db).doc(this.messageId), {
        partsSent: FieldValue.increment(1),
        ...(providerId ? { providerIds: FieldValue.arrayUnion(providerId) } : {}),
      });
    });
    this.inDoubt = false;
  }

  /** Records the outcome and frees the queue. Tells whether more replies wait. */
  finish(delivery: Delivery, quoted?: Pick<Message, 'replyToId' | 'quote'>): Promise<boolean> {
    return this.whileHeld(async (tx, queue) => {
      const waiting = queue.waiting.slice(1);
      const dueAt = waiting.length > 0 ? Timestamp.now() : null;
      await this.mark(tx, { delivery, ...quoted });
      tx.update(this.ref, { waiting, dueAt, leaseId: null, inDoubt: false, starts: 0 });
      return waiting.length > 0;
    });
  }
}

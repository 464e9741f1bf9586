import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { FORMAT_VERSION } from '@schemas/document';
import { channelLinks } from '../../functions/src/channels/links';
import { collection, one } from '../../functions/src/core/documents';
import { close, markRead, take, transfer } from '../../functions/src/inbox/conversations';
import { mergeCustomers, saveCustomer } from '../../functions/src/inbox/customers';
import { handOver } from '../../functions/src/inbox/hand-over';
import { noteReply } from '../../functions/src/inbox/note-reply';
import { conversationIdOf } from '../../functions/src/inbox/thread';
import type { Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import type { SeededCompany } from './company';
import { STORIES, type Exchange, type Story } from './customer-stories';
import { customerWrites, PLAIN_MESSAGE } from './customer-writes';

/** Plays an exchange through the server's own code, at the times that it names. */
async function play(
  db: Firestore,
  company: SeededCompany,
  name: string,
  exchange: Exchange,
): Promise<string> {
  const { beats, ...sender } = { ...exchange, name, companyId: company.id };
  const conversationId = conversationIdOf(sender);

  for (const [minutesAgo, who, what] of beats) {
    const at = Date.now() - minutesAgo * 60_000;
    const sentAt = Timestamp.fromMillis(at);
    const agent = company.employees[who];
    if (typeof what !== 'string') {
      const decide =
        what.does === 'transfer'
          ? transfer(agent!, company.employees[what.to]!.id, what.note)
          : { take, close }[what.does](agent!, at);
      await handOver(db, agent!, conversationId, decide, sentAt);
    } else if (agent) {
      await markRead(db, agent, conversationId, at);
      const reply = await collection(db, 'messages').add({
        ...PLAIN_MESSAGE,
        companyId: company.id,
        conversationId,
        authorId: agent.id,
        authorType: 'employee',
        text: what,
        sentAt,
        delivery: { state: 'delivered', reason: null },
      });
      await noteReply(db, one(await reply.get())!);
    } else {
      const { messageId } = await customerWrites(db, { ...sender, text: what, at });
      const { companyId, channel, address, subject } = sender;
      // A reply by mail takes its subject and thread from here.
      const mail = subject ? { id: `<${messageId}@example.com>`, subject, references: [] } : null;
      const link = { companyId, channel, address, conversationId, mail, at: sentAt };
      await channelLinks(db)
        .doc(messageId)
        .set({ v: FORMAT_VERSION, direction: 'in', providerIds: [], ...link });
    }
  }
  return conversationId;
}

async function tell(
  db: Firestore,
  company: SeededCompany,
  { name, phone, exchanges }: Story,
): Promise<void> {
  // A card that a first message makes has the id of its conversation.
  const cardIds = await Promise.all(exchanges.map((exchange) => play(db, company, name, exchange)));
  if (!phone) return;
  const id = await saveCustomer(db, company.id, { name, phones: [phone], emails: [] }, null);
  for (const cardId of cardIds) await mergeCustomers(db, company.id, id, cardId);
}

export async function seedConversations(ports: Ports, company: SeededCompany): Promise<void> {
  const { db } = emulatorServer(ports);
  for (const story of STORIES) await tell(db, company, story);
}

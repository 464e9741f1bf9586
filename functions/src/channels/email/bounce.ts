import { collection, one } from '../../core/documents';
import type { Server } from '../../core/server';
import { followConversation } from '../../inbox';
import { reportFailure } from '../delivery/report-failure';
import { channelLinks, type ChannelLink } from '../links';
import type { Mail } from './parse-mail';

/** Marks a reply as not delivered. A retry gets a new Message-ID, which this bounce cannot fail. */
export async function markBounced(
  server: Server,
  { id }: ChannelLink,
  bounce: Mail,
): Promise<void> {
  const { db } = server;
  const linkRef = channelLinks(db).doc(id);
  const replyRef = collection(db, 'messages').doc(id);

  const bounced = await db.runTransaction(async (tx) => {
    const [link, reply] = await Promise.all([
      tx.get(linkRef).then(one),
      tx.get(replyRef).then(one),
    ]);
    if (!reply || link?.mail?.id !== bounce.parentId) return null;
    tx.update(linkRef, { mail: null });
    tx.update(replyRef, { delivery: { state: 'failed', reason: 'bounced' } });
    return reply;
  });
  if (!bounced) return;
  await followConversation(server, bounced);
  await reportFailure(server, id, { kind: 'bounced', detail: '' });
}

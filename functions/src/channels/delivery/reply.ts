import { Timestamp } from 'firebase-admin/firestore';
import { FORMAT_VERSION as v, idSchema } from '@schemas/document';
import type { Attachment, Message } from '@schemas/message';
import { collection, one } from '../../core/documents';
import type { Server } from '../../core/server';
import { fileKey } from '../../media/file-key';
import { ChannelError } from '../channel-error';
import { channelLinks, type ChannelLink } from '../links';
import { quoteFrom } from '../seen';
import { readSettings, type ChannelSettings } from '../settings';
import type { Lease } from './lease';

/** An employee's reply with all that a channel needs to send it. */
export interface Reply {
  /** Its quote is checked: the phone may have named any message and any text. */
  message: Message;
  link: ChannelLink;
  parentLink: ChannelLink | null;
  settings: ChannelSettings;
  readFile: (file: Attachment) => Promise<Buffer>;
}

/** Gives one try at sending, which is called again while the provider certainly has nothing. */
export type Sender = (server: Server, reply: Reply, lease: Lease) => () => Promise<void>;

/** Null if the reply or its conversation has been deleted. */
export async function loadReply({ db, media }: Server, messageId: string): Promise<Reply | null> {
  const messages = collection(db, 'messages');
  const written = one(await messages.doc(messageId).get());
  if (!written) return null;
  const { companyId, conversationId } = written;
  const replyToId = idSchema.safeParse(written.replyToId).data;
  const linkRef = channelLinks(db).doc(messageId);
  const [conversation, settings, begun, parent, parentLink] = await Promise.all([
    collection(db, 'clientConversations').doc(conversationId).get().then(one),
    readSettings(db, companyId),
    linkRef.get().then(one),
    replyToId ? messages.doc(replyToId).get().then(one) : null,
    replyToId ? channelLinks(db).doc(replyToId).get().then(one) : null,
  ]);
  if (conversation?.companyId !== companyId) return null;

  const { channel, address } = conversation;
  const fresh = {
    companyId,
    conversationId,
    channel,
    address,
    direction: 'out' as const,
    providerIds: [],
  };
  if (!begun) await linkRef.set({ v, ...fresh, at: Timestamp.fromMillis(written.sentAt) });
  const message = { ...written, ...quoteFrom(conversationId, parent, written.quote) };

  return {
    message,
    settings,
    link: begun ?? { id: messageId, ...fresh, at: written.sentAt },
    parentLink: message.replyToId ? parentLink : null,
    async readFile({ id }) {
      const bytes = await media?.read(fileKey(message, id));
      if (!bytes) throw new ChannelError('file-not-stored');
      return bytes;
    },
  };
}

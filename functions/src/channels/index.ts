import type { Message } from '@schemas/message';
import { one } from '../core/documents';
import type { Server } from '../core/server';
import { settleAll } from '../core/settle-all';
import { followConversation } from '../inbox';
import { drain } from './delivery/drain';
import { enqueue } from './delivery/queue';
import { createRetryTrigger } from './delivery/retry';
import { channelLinks } from './links';
import { download } from './max/downloads';
import { createWebChat } from './web/endpoint';
import { createEmailWebhook, createMaxWebhook } from './webhooks';

export { deliveryHandlers } from './delivery/retry';
export { channelHandlers } from './handlers';
export { releaseChannelParts } from './parts';
export { sweepChannels } from './sweep';

export function createChannelEndpoints(
  server: Server,
): Record<'emailWebhook' | 'maxWebhook' | 'webChat' | 'retryRequested', unknown> {
  return {
    emailWebhook: createEmailWebhook(server),
    maxWebhook: createMaxWebhook(server),
    webChat: createWebChat(server),
    retryRequested: createRetryTrigger(server),
  };
}

async function carry(server: Server, message: Message): Promise<void> {
  const { id, conversationId, authorType, attachments, delivery } = message;
  if (authorType === 'employee' && !delivery) {
    await enqueue(server.db, message);
    await drain(server, conversationId);
  } else if (authorType === 'customer' && attachments.length > 0) {
    const link = one(await channelLinks(server.db).doc(id).get());
    if (link?.downloadAt) await download(server, link);
  }
}

/** Runs at least once for every new message of a client conversation, in no set order. */
export function afterClientMessage(server: Server, message: Message): Promise<void> {
  return settleAll([followConversation(server, message), carry(server, message)]);
}

import { idSchema } from '@schemas/document';
import type { Message } from '@schemas/message';
import type { User } from '@schemas/user';

type Author = { authorType: 'customer' } | Pick<Message, 'authorType' | 'authorId'>;

function pathOf(...ids: string[]): string {
  return ids.map((id) => idSchema.parse(id)).join('/');
}

/**
 * Where a message's file is stored. The key comes from the message's checked fields and never
 * from its `url`, so naming another message's file leads to an empty place.
 */
export function fileKey(
  message: Pick<Message, 'companyId' | 'kind' | 'conversationId'> & Author,
  fileId: string,
): string {
  const owner = message.authorType === 'employee' ? message.authorId : 'customer';
  return pathOf(message.companyId, message.kind, owner, message.conversationId, fileId);
}

/** Holds all that an employee uploaded for team chats, or for customers, sent or not. */
export function folderOf(
  { id, companyId }: Pick<User, 'id' | 'companyId'>,
  kind: Message['kind'],
): string {
  return pathOf(companyId, kind, id);
}

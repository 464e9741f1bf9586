import type { chatActions } from '@schemas/actions/chat';
import type { User } from '@schemas/user';
import { requireReadableMessage, requireWriter } from '../chat/access';
import { refuse } from '../core/refuse';
import type { Handlers } from '../core/serve-actions';
import { fileKey } from './file-key';
import { makeRoomFor } from './open-uploads';

export type MediaActions = Pick<typeof chatActions, 'chat.grantUpload' | 'chat.fileLink'>;

export const mediaHandlers: Handlers<MediaActions, User> = {
  async 'chat.grantUpload'({ db, media }, user, { fileId, sizeBytes, ...place }) {
    if (!media) throw refuse('no-media-store');
    await requireWriter(db, user, place);
    const author = {
      companyId: user.companyId,
      authorType: 'employee',
      authorId: user.id,
    } as const;
    const key = fileKey({ ...place, ...author }, fileId);
    await makeRoomFor(db, media, { ...place, key });
    return media.grantUpload(key, sizeBytes);
  },

  async 'chat.fileLink'({ db, media }, user, { messageId, fileId }) {
    if (!media) throw refuse('no-media-store');
    const message = await requireReadableMessage(db, user, messageId);
    const file = message.attachments.find(({ id }) => id === fileId);
    if (!file?.url) throw refuse('not-found');
    return media.readLink(fileKey(message, file.id), file.name);
  },
};

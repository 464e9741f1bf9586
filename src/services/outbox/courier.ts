import type { Attachment, Message } from '@schemas/message';
import { createMessage, fetchMessage, type NewMessage } from '@/api-client/messages';
import { reasonOf, RefusalError } from '@/api-client/refusal-error';
import type { Upload } from '@/platform/media-store';
import type { Account } from '../session/account';

/** The outbox's way to the server. */
export interface Courier {
  /** Resolves once the message is on the server, from this attempt or an earlier one. */
  deliver(message: NewMessage): Promise<void>;
  /** Returns the file's `url`. */
  upload(
    message: NewMessage,
    file: Attachment,
    watch: Pick<Upload, 'signal' | 'onProgress'>,
  ): Promise<string>;
  /** Removes the phone's copy of a file that needs sending no more. */
  release(file: Attachment): Promise<void>;
}

export function createCourier(
  account: Pick<
    Account,
    'backend' | 'companyId' | 'userId' | 'perform' | 'noteRefusal' | 'platform'
  >,
): Courier {
  const { backend, companyId, userId: authorId } = account;
  const { media, unsentFiles } = account.platform;

  /** An author may always ask for their own message, unless their sign-in has died. */
  async function arrived(id: string): Promise<Message | null> {
    try {
      const message = await fetchMessage(backend, id);
      return message?.authorId === authorId ? message : null;
    } catch (error) {
      account.noteRefusal(error);
      throw reasonOf(error) === 'forbidden' ? new RefusalError({ reason: 'expired' }) : error;
    }
  }

  return {
    deliver: (message) =>
      createMessage(backend, { companyId, authorId }, message).catch(async (error: unknown) => {
        if (!(await arrived(message.id))) throw error;
      }),

    async upload({ id: messageId, kind, conversationId }, file, watch) {
      if (!media) throw new RefusalError({ reason: 'no-media-store' });
      const request = { kind, conversationId, fileId: file.id, sizeBytes: file.sizeBytes };
      try {
        const uri = await unsentFiles.locate(file);
        if (!uri) throw new RefusalError({ reason: 'file-gone' });
        const grant = await account.perform('chat.grantUpload', request);
        return (await media.upload({ ...file, uri }, { messageId, grant, ...watch })).url;
      } catch (error) {
        // Both befall the files of a message that has arrived, which a restart may have forgotten.
        const mayBeSent = ['forbidden', 'file-gone'].includes(reasonOf(error));
        const sent = mayBeSent ? await arrived(messageId) : null;
        const url = sent?.attachments.find(({ id }) => id === file.id)?.url;
        if (!url) throw error;
        return url;
      }
    },

    release: (file) => unsentFiles.remove(file.id),
  };
}

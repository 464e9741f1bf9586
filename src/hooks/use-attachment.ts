import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '@schemas/message';
import { RefusalError } from '@/api-client/refusal-error';
import { showToast } from '@/components/ui/toast';
import { useErrorText } from './use-error-text';
import { useWorkspace } from './use-services';

export interface MessageFile {
  /** Null while the file is only on this phone, in a draft or the outbox. */
  messageId: string | null;
  file: Attachment;
}

/** The address of a file's copy on the phone. Unless `eager`, it is fetched only on `open`. */
export function useAttachment(
  { messageId, file }: MessageFile,
  eager: boolean,
): { copy: UseQueryResult<string>; open: () => void } {
  const { platform, perform } = useWorkspace().account;
  const errorText = useErrorText();

  async function locate(): Promise<string> {
    if (messageId === null) {
      const uri = await platform.unsentFiles.locate(file);
      if (!uri) throw new RefusalError({ reason: 'file-gone' });
      return uri;
    }
    if (!platform.media) throw new RefusalError({ reason: 'no-media-store' });
    const link = (): Promise<string> => perform('chat.fileLink', { messageId, fileId: file.id });
    return platform.media.get(file.id, { messageId, name: file.name, link });
  }

  const copy = useQuery({
    queryKey: ['attachment', messageId, file.id],
    queryFn: locate,
    enabled: eager,
    placeholderData: keepPreviousData,
  });

  async function open(): Promise<void> {
    const { data } = await copy.refetch({ throwOnError: true });
    if (data) await platform.openFile(data, file.name);
  }
  return {
    copy,
    open: () => void open().catch((error: unknown) => showToast(errorText(error), 'danger')),
  };
}

export function useFileSize(): (bytes: number) => string {
  const { t, i18n } = useTranslation('chat');
  return useCallback(
    (bytes) => {
      const kilobytes = Math.ceil(bytes / 1024);
      if (kilobytes < 1024) return t('files.kilobytes', { size: kilobytes });
      const size = (kilobytes / 1024).toLocaleString(i18n.language, { maximumFractionDigits: 1 });
      return t('files.megabytes', { size });
    },
    [t, i18n.language],
  );
}

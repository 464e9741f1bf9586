import IconFile from '@tabler/icons-react-native/IconFile';
import IconPaperclip from '@tabler/icons-react-native/IconPaperclip';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconVideo from '@tabler/icons-react-native/IconVideo';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS, type Attachment } from '@schemas/message';
import { Banner } from '@/components/ui/banner';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFileSize } from '@/hooks/use-attachment';
import { useErrorText } from '@/hooks/use-error-text';
import { useWorkspace } from '@/hooks/use-services';
import type { Destination } from '@/services/chat/drafts';

export const FILE_LOOKS = {
  image: { glyph: IconPhoto, fill: 'info' },
  video: { glyph: IconVideo, fill: 'violet' },
  file: { glyph: IconFile, fill: 'primary' },
} as const;

export function AttachButton({ destination }: { destination: Destination }): ReactElement {
  const { t } = useTranslation('chat');
  const { account, chat } = useWorkspace();
  const errorText = useErrorText();
  const sizeOf = useFileSize();
  const [open, setOpen] = useState(false);
  const [refusals, setRefusals] = useState<string[]>([]);
  const available = account.platform.media !== null;
  const size = sizeOf(Math.min(MAX_ATTACHMENT_BYTES, destination.maxBytes ?? Infinity));

  async function pick(type: Attachment['type']): Promise<void> {
    const refused = new Set<string>();
    for (const file of await account.platform.pickFiles(type)) {
      const problem = await chat.drafts.attach(destination, type, file);
      const limits = { name: file.name, size, most: MAX_ATTACHMENTS };
      if (problem) refused.add(t(`files.${problem}`, limits));
    }
    setRefusals([...refused]);
    setOpen(refused.size > 0);
  }

  return (
    <>
      <IconButton
        icon={IconPaperclip}
        tone="muted"
        label={t('composer.attach')}
        onPress={() => {
          setRefusals([]);
          setOpen(true);
        }}
      />
      <Sheet
        flush={available}
        open={open}
        onClose={() => setOpen(false)}
        title={t('composer.attach')}
      >
        {refusals.map((text) => (
          <Banner key={text} accent="danger" text={text} />
        ))}
        {available ? (
          (['image', 'video', 'file'] as const).map((type) => (
            <Row
              key={type}
              aria-label={t(`files.${type}`)}
              title={t(`files.${type}`)}
              detail={t('files.upTo', { size })}
              leading={<IconDisc {...FILE_LOOKS[type]} />}
              onPress={() =>
                void pick(type).catch((error: unknown) => setRefusals([errorText(error)]))
              }
            />
          ))
        ) : (
          <Text>{t('reasons.no-media-store')}</Text>
        )}
      </Sheet>
    </>
  );
}

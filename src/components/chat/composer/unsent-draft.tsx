import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useDraft } from '@/hooks/use-draft';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import { hasContent } from '@/services/chat/drafts';
import { useCopy } from '../use-copy';

/** What the user was writing when they lost the right to send it. */
export function UnsentDraft({ conversationId }: { conversationId: string }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { drafts } = useWorkspace().chat;
  const draft = useDraft(conversationId);
  const copy = useCopy();
  if (!hasContent(draft)) return null;
  const parts = [draft.text.trim(), ...draft.attachments.map(({ name }) => name)];
  return (
    <View style={styles.draft}>
      <View style={styles.text}>
        <Text variant="caption" weight="semibold" tone="warning">
          {t('composer.unsentDraft')}
        </Text>
        <Text variant="detail" tone="strong" numberOfLines={3}>
          {parts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {draft.text !== '' && (
        <IconButton
          icon={IconCopy}
          size="md"
          label={t('menu.copy')}
          onPress={() => copy(draft.text)}
        />
      )}
      <IconButton
        icon={IconTrash}
        size="md"
        label={t('composer.discardDraft')}
        onPress={() => drafts.discard(conversationId)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    backgroundColor: colors.warningTint,
  },
  text: { flex: 1, gap: space.xxs },
}));

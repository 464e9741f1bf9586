import IconQuote from '@tabler/icons-react-native/IconQuote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { previewOf } from '@schemas/message';
import { describePreview } from '@schemas/push';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useSettings } from '@/hooks/use-settings';
import { themedStyles } from '@/lib/theme';
import { useOriginal, useTimeline } from './timeline-context';

interface QuotedMessageProps {
  conversationId: string;
  replyToId: string;
  /** The part that was picked. Without it the original's start shows. */
  quote: string | null;
}

/** What a reply answers. A tap jumps to it. */
export function QuotedMessage({
  conversationId,
  replyToId,
  quote,
}: QuotedMessageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const [{ language }] = useSettings();
  const { window, authorName } = useTimeline();
  const original = useOriginal(replyToId, conversationId);
  const start = original ? describePreview(previewOf(original), language) : '…';

  return (
    <Tappable
      accessibilityHint={t('timeline.toOriginal')}
      onPress={() => original && window.jumpTo(original)}
      style={styles.quote}
    >
      <View style={styles.heading}>
        <Text
          variant="detail"
          weight="semibold"
          tone="primary"
          numberOfLines={1}
          style={styles.name}
        >
          {original ? authorName(original) : t('timeline.earlier')}
        </Text>
        {quote !== null && <Icon glyph={IconQuote} size="sm" tone="primary" />}
      </View>
      <Text variant="detail" numberOfLines={quote ? 4 : 1}>
        {original === null ? t('timeline.deleted') : (quote ?? start)}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: {
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.green,
    backgroundColor: colors.mutedFill,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  name: { flexShrink: 1 },
}));

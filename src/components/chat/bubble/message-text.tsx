import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Message } from '@schemas/message';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { themedStyles } from '@/lib/theme';
import { textSpans } from '@/utils/text-spans';
import { useTimeline } from '../timeline-context';

export function MessageText({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('chat');
  const { searchQuery, openMenu } = useTimeline();
  const spans = useMemo(() => textSpans(message.text, searchQuery), [message.text, searchQuery]);

  function open(href: string): void {
    Linking.openURL(href).catch(() => showToast(t('timeline.linkFailed'), 'danger'));
  }

  return (
    <Text tone="strong" style={styles.text}>
      {spans.map(({ text, href, found }, index) => {
        if (!href && !found) return text;
        const link = href && {
          role: 'link' as const,
          onPress: () => open(href),
          onLongPress: () => openMenu(message),
        };
        return (
          <Text
            key={index}
            tone={href ? 'info' : 'warning'}
            style={[!!href && styles.link, found && styles.found]}
            {...link}
          >
            {text}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  text: { flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  found: { backgroundColor: colors.warningTint, fontWeight: '600' },
}));

import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconClock from '@tabler/icons-react-native/IconClock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useWorkspace } from '@/hooks/use-services';
import { useTimeline } from '../timeline-context';
import type { ShownMessage } from '../timeline-rows';

const MARKS = {
  pending: { glyph: IconClock, tone: 'muted' },
  failed: { glyph: IconAlertCircle, tone: 'danger' },
  sent: { glyph: IconCheck, tone: 'muted' },
  read: { glyph: IconChecks, tone: 'primary' },
} as const;

export function StateMark({ state }: { state: keyof typeof MARKS }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="img" aria-label={t(`state.${state}`)}>
      <Icon size="sm" {...MARKS[state]} />
    </View>
  );
}

/** A message's time and, on the user's own, how far it has come. */
export function Stamp({ message }: { message: ShownMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const { readBy, openMenu } = useTimeline();
  const own = message.authorId === useWorkspace().account.userId;
  const sent = message.sendState === 'sent';
  const read = own && sent && !!readBy?.(message).length;
  return (
    <View style={styles.stamp}>
      <Text
        variant="caption"
        tone="muted"
        accessibilityHint={t('menu.hint')}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => openMenu(message)}
      >
        {useDates().timeUnder(message.sentAt, message.writtenAt ?? message.sentAt)}
      </Text>
      {own && (readBy || !sent) && <StateMark state={read ? 'read' : message.sendState} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, marginLeft: 'auto' },
});

import IconClock from '@tabler/icons-react-native/IconClock';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';

const MINUTE = 60_000;

function inWords(minutes: number, t: TFunction<'inbox'>): string {
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('wait.moment');
  if (hours < 1) return t('wait.minutes', { minutes });
  if (hours < 24) return t('wait.hours', { hours, minutes: minutes % 60 });
  return t('wait.days', { count: Math.floor(hours / 24) });
}

function toneOf(minutes: number): Tone {
  if (minutes >= 30) return 'danger';
  return minutes >= 5 ? 'warning' : 'muted';
}

/** How long a customer has gone without an answer. It grows louder with time. */
export function WaitingTime({ since }: { since: number }): ReactElement {
  const { t } = useTranslation('inbox');
  const minutes = Math.floor((useNow(MINUTE / 3) - since) / MINUTE);
  const [time, tone] = [inWords(minutes, t), toneOf(minutes)];
  return (
    <View role="img" aria-label={t('wait.label', { time })} style={styles.line}>
      <Icon glyph={IconClock} size="sm" tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { formatDuration } from '@/utils/dates';

type CallTimerProps = { since: number } & Omit<ComponentProps<typeof Text>, 'children' | 'style'>;

/** A component of its own, so that only these digits are drawn again as they tick. */
export function CallTimer({ since, ...text }: CallTimerProps): ReactElement {
  const now = useNow(250);
  return (
    <Text role="timer" {...text} style={styles.steady}>
      {formatDuration((now - since) / 1000)}
    </Text>
  );
}

const styles = StyleSheet.create({ steady: { fontVariant: ['tabular-nums'] } });

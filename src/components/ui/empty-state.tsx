import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { Button } from './button';
import { IconDisc, type Glyph } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: Glyph;
  title: string;
  text?: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  text,
  accent = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.box}>
      <IconDisc glyph={icon} accent={accent} size={96} />
      <Text variant="title" tone="strong" centered style={styles.apart}>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" centered style={styles.text}>
          {text}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  apart: { marginTop: space.sm },
  action: { marginTop: space.sm, minWidth: 144 },
  text: { maxWidth: 300 },
});

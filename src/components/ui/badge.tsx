import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fills, type Fill } from '@/constants/colors';
import { radius, space } from '@/constants/tokens';
import { Text } from './text';

export function Badge({ label, fill }: { label: string; fill: Fill }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: fills[fill] }]}>
      <Text variant="caption" weight="semibold" tone="onFill" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** A count as a badge shows it, or undefined for none. */
export function badgeCount(count: number): string | undefined {
  if (count <= 0) return undefined;
  return count > 99 ? '99+' : String(count);
}

export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count <= 0) return null;
  return (
    <View role="img" aria-label={t('unread', { count })} style={[styles.badge, styles.count]}>
      <Text variant="caption" weight="bold" tone="onFill" centered>
        {badgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.md, paddingHorizontal: space.sm, paddingVertical: 3 },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    borderRadius: radius.full,
    backgroundColor: fills.primary,
  },
});

import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@schemas/message';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { themedStyles } from '@/lib/theme';

export function SystemMessage({ message }: { message: Message }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('inbox');
  const [nameOf, dates] = [useEmployeeName(), useDates()];
  const { event, text, sentAt } = message;
  if (!event) return null;
  const [from, to] = [event.fromUserId, event.toUserId].map((id) => id && nameOf(id));
  const unbrokenTime = ` · ${dates.time(sentAt)}`.replaceAll(' ', '\u00a0');

  return (
    <View style={styles.event}>
      <Text variant="caption" tone="muted" centered>
        {t(`events.${event.type}`, { from, to })}
        {unbrokenTime}
      </Text>
      {text !== '' && (
        <View style={styles.note}>
          <View style={styles.heading}>
            <Icon glyph={IconLock} size="sm" tone="warning" />
            <Text variant="caption" weight="semibold" tone="warning" style={styles.label}>
              {t('timeline.note')}
            </Text>
          </View>
          <Text selectable variant="detail" tone="strong">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  event: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  note: {
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.warningTint,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
}));

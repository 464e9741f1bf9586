import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isMissed, type CallRecord } from '@schemas/call-record';
import { CallIcon } from '@/components/calls/log/call-icon';
import { useCallWords } from '@/components/calls/log/use-call-words';
import { Text } from '@/components/ui/text';
import { iconSize, radius, space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { themedStyles } from '@/lib/theme';

export function CallEntry({ call }: { call: CallRecord }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('inbox');
  const [nameOf, dates] = [useEmployeeName(), useDates()];
  const { outcome, duration } = useCallWords(call);
  const missed = isMissed(call);
  const title = missed
    ? t('timeline.calls.missed')
    : `${t(`timeline.calls.${call.direction}`)} · ${duration ?? outcome}`;
  return (
    <View accessible style={styles.entry}>
      <CallIcon call={call} size={iconSize.xl} />
      <View style={styles.lines}>
        <Text variant="detail" weight="medium" tone={missed ? 'danger' : 'strong'}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {nameOf(call.userId)} · {dates.time(call.startedAt)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: {
    // Calls come in runs, whose edges should line up.
    minWidth: 272,
    maxWidth: '88%',
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.md,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lines: { flexShrink: 1 },
}));

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { iconSize, space } from '@/constants/tokens';
import { useEmployeeName } from '@/hooks/use-employee-name';
import type { Thread } from '@/hooks/use-threads';
import { themedStyles } from '@/lib/theme';
import { ChannelIcon } from '../channel-icon';

interface ThreadChipsProps {
  threads: Thread[];
  chosenId?: string;
  onChoose: (id: string) => void;
}

/** Picks the conversation to reply in, and names those that the timeline cannot show. */
export function ThreadChips({
  threads,
  chosenId,
  onChoose,
}: ThreadChipsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('inbox');
  const nameOf = useEmployeeName();
  // On a card with many, the one that was opened would otherwise lie beyond the screen's edge.
  const [openedId] = useState(chosenId);
  const ordered = [...threads].sort(
    (a, b) => Number(b.id === openedId) - Number(a.id === openedId),
  );
  const hidden = threads.filter(({ readable }) => !readable);
  if (threads.length < 2 && hidden.length === 0) return null;

  return (
    <View style={styles.strip}>
      {threads.length > 1 && (
        <View role="radiogroup" aria-label={t('timeline.replyIn')}>
          <ChipRow>
            <Text aria-hidden variant="detail" tone="muted" style={styles.lead}>
              {t('timeline.replyIn')}
            </Text>
            {ordered.map(({ id, channel, label }) => (
              <Chip
                key={id}
                role="radio"
                label={label}
                leading={<ChannelIcon channel={channel} size={iconSize.md} />}
                selected={id === chosenId}
                onPress={() => onChoose(id)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {hidden.map(({ id, label, assigneeId }) => (
        <Text key={id} variant="detail" tone="muted" style={styles.hidden}>
          {t('timeline.hidden', { channel: label, name: assigneeId && nameOf(assigneeId) })}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    paddingVertical: space.xxs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  lead: { paddingLeft: space.xs },
  hidden: { paddingHorizontal: space.lg, paddingVertical: space.xs },
}));

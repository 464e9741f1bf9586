import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '@schemas/message';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import { useTimeline } from '../timeline-context';

export function ReactionChips({ message }: { message: Message }): ReactElement[] {
  const styles = useStyles();
  const { userId } = useWorkspace().account;
  const { toggleReaction, openMenu } = useTimeline();
  return message.reactions.map(({ emoji, userIds }) => {
    const mine = userIds.includes(userId);
    return (
      <Tappable
        key={emoji}
        role="checkbox"
        aria-checked={mine}
        onPress={() => toggleReaction(message, emoji)}
        onLongPress={() => openMenu(message)}
        style={styles.target}
      >
        <View style={[styles.chip, mine && styles.mine]}>
          <Text variant="detail" weight="semibold" tone={mine ? 'primary' : 'text'}>
            {emoji} {userIds.length}
          </Text>
        </View>
      </Tappable>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH,
    marginVertical: -6,
    marginRight: -space.xs,
    justifyContent: 'center',
  },
  chip: {
    minWidth: TOUCH,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

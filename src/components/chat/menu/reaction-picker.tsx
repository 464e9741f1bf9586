import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REACTION_EMOJI, type Message, type ReactionEmoji } from '@schemas/message';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';
import { hasReacted } from '../use-reactions';

interface ReactionPickerProps {
  message: Message;
  onPick: (emoji: ReactionEmoji) => void;
}

export function ReactionPicker({ message, onPick }: ReactionPickerProps): ReactElement {
  const styles = useStyles();
  const { userId } = useWorkspace().account;
  return (
    <View style={styles.row}>
      {REACTION_EMOJI.map((emoji) => {
        const mine = hasReacted(message, emoji, userId);
        return (
          <Tappable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            style={[styles.emoji, mine && styles.mine]}
            onPress={() => onPick(emoji)}
          >
            <Text variant="headline" allowFontScaling={false}>
              {emoji}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-around', padding: space.sm },
  emoji: {
    width: space.huge,
    height: space.huge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.mutedFill,
  },
  mine: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

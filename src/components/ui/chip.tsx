import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, TOUCH } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one of a group can be on. */
  role?: 'checkbox' | 'radio';
  leading?: ReactNode;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  leading,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        <Text variant="detail" weight="medium" tone={selected ? 'primary' : 'text'}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

/** A line of chips that scrolls sideways when it does not fit. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
}));

import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fills } from '@/constants/colors';
import { iconSize, radius } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Icon } from './icon';

/** The mark at the end of a row that can be picked. The row carries the role and the state. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon glyph={IconCheck} size="sm" tone="onFill" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  checked: { backgroundColor: fills.primary, borderColor: fills.primary },
}));

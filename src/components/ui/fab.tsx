import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadow, space } from '@/constants/tokens';
import { IconDisc, type Glyph } from './icon';
import { Tappable } from './tappable';

const SIZE = 56;

/** The room that a list leaves at its end, so that the button covers no row. */
export const FAB_CLEARANCE = SIZE + space.xl + space.md;

interface FabProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

export function Fab({ icon, label, onPress }: FabProps): ReactElement {
  return (
    <Tappable aria-label={label} feel="medium" onPress={onPress} style={styles.fab}>
      <IconDisc glyph={icon} fill="primary" size={SIZE} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    borderRadius: radius.full,
    boxShadow: shadow.lg,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Avatar } from '@/components/ui/avatar';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

const RINGS = [
  { scale: 1.5, opacity: 0.04 },
  { scale: 1.24, opacity: 0.07 },
];

const PULSE = {
  animationName: { from: { transform: [{ scale: 0.82 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface HaloProps {
  name: string;
  size: number;
  /** The rings breathe while somebody waits for an answer. */
  pulsing?: boolean;
}

export function Halo({ name, size, pulsing }: HaloProps): ReactElement {
  const { colors } = useTheme();
  const still = useReducedMotion();
  return (
    <View style={[styles.halo, { height: size * 1.5 }]}>
      {RINGS.map(({ scale, opacity }) => (
        <Animated.View
          key={scale}
          style={[
            styles.ring,
            { width: size * scale, height: size * scale, opacity, backgroundColor: colors.onFill },
            pulsing && !still ? PULSE : undefined,
          ]}
        />
      ))}
      <Avatar name={name} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.full },
});

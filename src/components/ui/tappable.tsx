import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTap } from '@/hooks/use-tap';
import { haptic, type Haptic } from '@/utils/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  feel?: Haptic;
}

/** The base of every control: it dims while pressed and gives a haptic tap. */
export function Tappable({
  onPress,
  style,
  feel = 'light',
  disabled,
  ...rest
}: TappableProps): ReactElement {
  const tap = useTap(() => {
    haptic(feel);
    onPress?.();
  });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      onPress={tap}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});

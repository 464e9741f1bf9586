import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { TOUCH } from '@/constants/tokens';
import { Icon, type Glyph } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  size?: 'md' | 'lg';
}

export function IconButton({
  icon,
  label,
  tone,
  size = 'lg',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon glyph={icon} tone={tone} size={size} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});

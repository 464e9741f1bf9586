import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { fills, type Accent, type Fill, type Tone } from '@/constants/colors';
import { iconSize, radius } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

/** A Tabler icon, such as the default export of `@tabler/icons-react-native/IconPhone`. */
export type Glyph = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface IconProps {
  glyph: Glyph;
  size?: keyof typeof iconSize;
  tone?: Tone;
}

export function Icon({ glyph: Shape, size = 'md', tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={iconSize[size]} color={colors[tone]} />
    </View>
  );
}

type IconDiscProps = { glyph: Glyph; size?: number } & ({ accent: Accent } | { fill: Fill });

/** An icon in a circle: softly tinted with `accent`, or solid with `fill`. */
export function IconDisc({ glyph: Shape, size = 40, ...look }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const [backgroundColor, color] =
    'fill' in look
      ? [fills[look.fill], colors.onFill]
      : [colors[`${look.accent}Tint`], colors[look.accent]];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.full,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Shape size={Math.max(12, size / 2)} color={color} strokeWidth={size > 56 ? 1.5 : 2} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/constants/colors';
import { fontWeight, typography } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  weight?: keyof typeof fontWeight;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typography[variant],
        { color: colors[tone] },
        weight && { fontWeight: fontWeight[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

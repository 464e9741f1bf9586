import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { fills, type Tone } from '@/constants/colors';
import { radius, shadow, space, TOUCH } from '@/constants/tokens';
import { themedStyles, useTheme } from '@/lib/theme';
import { Icon, type Glyph } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const TONES = {
  primary: 'onFill',
  danger: 'onFill',
  outline: 'text',
  tinted: 'primary',
  ghost: 'primary',
} satisfies Record<string, Tone>;

interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: Glyph;
  /** A smaller label and padding, for a button inside a row. */
  compact?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[variant];
  return (
    <Tappable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.base, styles[variant], compact && styles.compact, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={compact ? 'sm' : 'md'} />
      )}
      <Text
        variant={compact ? 'detail' : 'body'}
        tone={tone}
        weight="medium"
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    minHeight: TOUCH,
    minWidth: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { paddingHorizontal: space.md, gap: space.xs },
  label: { flexShrink: 1 },
  primary: { backgroundColor: fills.primary, boxShadow: shadow.sm },
  danger: { backgroundColor: fills.danger, boxShadow: shadow.sm },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tinted: { backgroundColor: colors.primaryTint },
  ghost: {},
}));

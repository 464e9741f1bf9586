import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface CardProps {
  title?: string;
  icon?: Glyph;
  /** No padding, for content made of rows. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, icon, flush, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title ? (
        <View style={styles.heading}>
          {icon && <Icon glyph={icon} tone="primary" />}
          <Text role="heading" aria-level={2} weight="semibold" tone="strong" style={styles.title}>
            {title}
          </Text>
        </View>
      ) : null}
      <View style={!flush && styles.body}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { flex: 1 },
  body: { padding: space.lg, gap: space.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));

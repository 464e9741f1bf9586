import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { fills } from '@/constants/colors';
import { LOGO } from '@/constants/logo';
import { space } from '@/constants/tokens';
import { useTheme } from '@/lib/theme';
import { Text } from './text';

export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label="Offhook" style={styles.row}>
      <Svg width={48} height={48} viewBox={LOGO.viewBox}>
        <Rect width="100%" height="100%" rx={LOGO.corner} fill={fills.primary} />
        <Path d={LOGO.receiver} transform={LOGO.tilt} fill={colors.onFill} />
        <Circle {...LOGO.ring} fill="none" stroke={colors.onFill} />
      </Svg>
      <Text variant="display" weight="bold" tone="strong" allowFontScaling={false}>
        Offhook
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.md },
});

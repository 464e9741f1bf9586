import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { TOUCH } from '@/constants/tokens';
import { Text } from './text';

interface HeaderTitleProps {
  title: string;
  detail?: string;
  detailTone?: Tone;
  /** Without a picture the two lines are centred. */
  picture?: ReactNode;
}

/** A screen's title with a second line. */
export function HeaderTitle({
  title,
  detail,
  detailTone = 'muted',
  picture,
}: HeaderTitleProps): ReactElement {
  const line = { centered: !picture, numberOfLines: 1 };
  return (
    <View style={styles.title}>
      {picture}
      <View style={styles.lines}>
        <Text role="heading" weight="semibold" tone="strong" {...line}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone={detailTone} {...line}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/tokens';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface RowProps extends Omit<TappableProps, 'children'> {
  title: string;
  titleTone?: Tone;
  /** A line of muted text, or any content under the title. */
  detail?: ReactNode;
  /** Lets long text wrap instead of being cut. */
  wrap?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside what `onPress` covers. */
  action?: ReactNode;
}

/** One line of a list, a card or a sheet. */
export function Row({
  title,
  titleTone = 'strong',
  detail,
  wrap,
  leading,
  trailing,
  action,
  style,
  ...tap
}: RowProps): ReactElement {
  const lines = wrap ? undefined : 1;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text weight="medium" tone={titleTone} numberOfLines={lines}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="detail" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
    </>
  );
  const main = [styles.main, !!action && styles.beforeAction, style];
  return (
    <View style={styles.row}>
      {tap.onPress ? (
        <Tappable {...tap} style={main}>
          {content}
        </Tappable>
      ) : (
        <View style={main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: space.sm },
  text: { flex: 1, gap: space.xxs },
  action: { paddingRight: space.md },
});

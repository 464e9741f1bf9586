import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import { ReturnToCallBar } from '@/components/calls/return-to-call-bar';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { space, TOUCH } from '@/constants/tokens';
import { useOnline } from '@/hooks/use-services';
import { themedStyles } from '@/lib/theme';

export interface HeaderProps {
  /** Text is centred. Other content, such as an avatar with a name, fills the middle. */
  title: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
}

/** The top of every signed-in screen but the call's own, with the strips that follow the user. */
export function Header({ title, left, right }: HeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const online = useOnline();
  const plain = typeof title === 'string';
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        <View style={[styles.side, plain && styles.balanced]}>{left}</View>
        {plain ? (
          <Text role="heading" variant="title" tone="strong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : (
          <View style={styles.balanced}>{title}</View>
        )}
        <View style={[styles.side, styles.end, plain && styles.balanced]}>{right}</View>
      </View>
      <ReturnToCallBar />
      {!online && <Banner accent="danger" icon={IconWifiOff} text={t('offline')} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  side: { minWidth: TOUCH, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  balanced: { flex: 1 },
  title: { flexShrink: 1 },
}));

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AutostartRow } from '@/components/account/autostart-row';
import { PERMISSION_ICONS } from '@/components/account/permission-icons';
import { ReturnToCallBar } from '@/components/calls/return-to-call-bar';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, space } from '@/constants/tokens';
import { usePhone } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { themedStyles } from '@/lib/theme';

const STEPS = ['microphone', 'notifications', 'contacts', 'bluetooth', 'background'] as const;

export function PermissionsSetup(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { permissions } = usePhone();
  const statuses = useStore(permissions.store);
  const [, change] = useSettings();
  const [passed, setPassed] = useState(0);
  const [asking, setAsking] = useState(false);
  const index = STEPS.findIndex((name, at) => at >= passed && statuses[name] !== 'granted');
  const step = STEPS[index];

  useEffect(() => {
    if (!step) change({ setupDone: true });
  });
  if (!step) return null;

  const allow = async (): Promise<void> => {
    setAsking(true);
    await permissions.ask(step);
    setAsking(false);
    setPassed(index + 1);
  };

  return (
    <SafeAreaView style={styles.page}>
      <ReturnToCallBar />
      <View style={styles.edge}>
        <View style={styles.progress}>
          {STEPS.map((name, at) => (
            <View key={name} style={[styles.tick, at <= index && styles.reached]} />
          ))}
        </View>
        <Text variant="detail" weight="medium" tone="muted">
          {t('setup.step', { step: index + 1, total: STEPS.length })}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.middle}>
        <IconDisc glyph={PERMISSION_ICONS[step]} accent="primary" size={120} />
        <Text role="heading" variant="headline" tone="strong" centered style={styles.title}>
          {t(`permissions.${step}.name`)}
        </Text>
        <Text tone="muted" centered style={styles.reason}>
          {t(`permissions.${step}.why`)}
        </Text>
        {step === 'background' && <AutostartRow />}
      </ScrollView>
      <View style={styles.edge}>
        <Button
          label={t(statuses[step] === 'blocked' ? 'setup.openSettings' : 'setup.allow')}
          busy={asking}
          onPress={() => void allow()}
        />
        <Button variant="ghost" label={t('setup.skip')} onPress={() => setPassed(index + 1)} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.card },
  edge: { padding: space.xl, gap: space.sm },
  progress: { flexDirection: 'row', gap: space.xs },
  tick: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.mutedFill },
  reached: { backgroundColor: colors.green },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
  },
  title: { marginTop: space.md },
  reason: { maxWidth: 320, marginBottom: space.md },
}));

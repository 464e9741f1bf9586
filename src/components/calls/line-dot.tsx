import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { showToast } from '@/components/ui/toast';
import { radius, space, TOUCH } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme';
import { usePause } from './use-pause';

const LOOKS = {
  registered: ['green', 'primary'],
  registering: ['amber', 'warning'],
  unregistered: ['red', 'danger'],
  failed: ['red', 'danger'],
} as const;

export function LineDot(): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const { colors } = useTheme();
  const { line } = useWorkspace().calling;
  const { registrationState } = useStore(line.store);
  const paused = usePause().notice !== null;
  const [color, accent] = LOOKS[registrationState];
  const state = t(`common:lineStates.${registrationState}`);

  function retry(): void {
    line.retry();
    // Colour alone does not tell everyone how the line is doing.
    if (registrationState === 'registered') showToast(state);
    else showToast(t('refusals.not-registered'), 'warning');
  }

  return (
    <Tappable
      aria-label={paused ? `${state}, ${t('pause.badge')}` : state}
      accessibilityHint={t('line.retryHint')}
      onPress={retry}
      style={styles.target}
    >
      <View style={[styles.halo, { backgroundColor: colors[`${accent}Tint`] }]}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      </View>
      {paused && <Icon glyph={IconPlayerPause} tone="info" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
  },
  halo: { padding: 6, borderRadius: radius.full },
  dot: { width: 12, height: 12, borderRadius: radius.full },
});

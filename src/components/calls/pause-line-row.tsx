import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconPlayerPause from '@tabler/icons-react-native/IconPlayerPause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useNow } from '@/hooks/use-now';
import { PAUSE_CHOICES, pauseEnd } from '@/services/line/pause-choices';
import { usePause } from './use-pause';

function PauseChoices({ onChoose }: { onChoose: (until: number) => void }): ReactElement[] {
  const { t } = useTranslation('calls');
  const { time } = useDates();
  const now = useNow(5000);
  return PAUSE_CHOICES.map((choice) => (
    <Row
      key={choice}
      title={t(`pause.choices.${choice}`)}
      trailing={<Text tone="muted">{time(pauseEnd(choice, now))}</Text>}
      onPress={() => onChoose(pauseEnd(choice, now))}
    />
  ));
}

export function PauseLineRow(): ReactElement {
  const { t } = useTranslation('calls');
  const { notice, set } = usePause();
  const [open, setOpen] = useState(false);

  function choose(until: number | null): void {
    setOpen(false);
    set(until);
  }

  return (
    <>
      <Row
        wrap
        title={t('pause.title')}
        detail={notice ?? t('pause.off')}
        leading={<Icon glyph={IconPlayerPause} size="lg" tone="primary" />}
        trailing={<Icon glyph={IconChevronRight} tone="muted" />}
        onPress={() => setOpen(true)}
      />
      <Sheet
        flush
        open={open}
        onClose={() => setOpen(false)}
        title={t('pause.title')}
        icon={IconPlayerPause}
        footer={notice && <Button label={t('pause.resumeNow')} onPress={() => choose(null)} />}
      >
        <Text variant="detail" tone="muted" style={styles.explanation}>
          {t('pause.explanation')}
        </Text>
        <PauseChoices onChoose={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

import IconDialpad from '@tabler/icons-react-native/IconDialpad';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { typography } from '@/constants/tokens';
import { Keypad } from '../keypad';

const MOST_SHOWN = 16;

interface DigitsSheetProps {
  open: boolean;
  onClose: () => void;
  onDigit: (digit: string) => void;
}

/** Keypad tones for the far end's menu. They may be a PIN, so they last only as long as the screen. */
export function DigitsSheet({ onDigit, ...sheet }: DigitsSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const [sent, setSent] = useState('');

  function send(digit: string): void {
    onDigit(digit);
    setSent((before) => (before + digit).slice(-MOST_SHOWN));
  }

  return (
    <Sheet {...sheet} title={t('call.keypad')} icon={IconDialpad}>
      <Text variant="headline" tone="strong" centered numberOfLines={1} style={styles.sent}>
        {sent}
      </Text>
      <Keypad onKey={send} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ sent: { minHeight: typography.headline.lineHeight } });

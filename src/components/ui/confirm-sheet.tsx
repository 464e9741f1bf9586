import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <View style={styles.buttons}>
      <Button variant="outline" label={t('cancel')} onPress={sheet.onClose} style={styles.equal} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
        style={styles.equal}
      />
    </View>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  equal: { flex: 1 },
});

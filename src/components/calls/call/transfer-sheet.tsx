import IconArrowForwardUp from '@tabler/icons-react-native/IconArrowForwardUp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseNumber, type NumberProblem } from '@schemas/phone-number';
import type { User } from '@schemas/user';
import { Button } from '@/components/ui/button';
import { ColleaguePicker } from '@/components/ui/colleague-picker';
import { InputBox, type InputBoxProps } from '@/components/ui/input-box';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useDirectory } from '@/hooks/use-services';

const TARGETS = ['colleague', 'number'] as const;

interface TransferSheetProps {
  open: boolean;
  onClose: () => void;
  remoteNumber: string;
  onTransfer: (number: string) => void;
}

/** Holds its own text: a value from outside the sheet comes a render late, which moves the caret. */
function NumberBox({ defaultValue, onChangeText, ...input }: InputBoxProps): ReactElement {
  const [text, setText] = useState(defaultValue);
  return (
    <InputBox
      {...input}
      inputMode="tel"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChangeText?.(typed);
      }}
    />
  );
}

export function TransferSheet({
  remoteNumber,
  onTransfer,
  ...sheet
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colleagues } = useDirectory();
  const [target, setTarget] = useState<(typeof TARGETS)[number]>('colleague');
  const [colleague, setColleague] = useState<User | null>(null);
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<NumberProblem | 'no-extensions' | null>(null);
  const chosen = target === 'colleague' ? colleague?.extension : typed;

  function transfer(): void {
    const to = parseNumber(chosen ?? '');
    if ('problem' in to) return setProblem(to.problem);
    // Nobody would be left on the line to dial it.
    if (to.extension) return setProblem('no-extensions');
    onTransfer(to.number);
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      flush
      title={t('transfer.title')}
      icon={IconArrowForwardUp}
      footer={<Button label={t('transfer.confirm')} disabled={!chosen} onPress={transfer} />}
    >
      <View style={styles.part}>
        <Segments
          label={t('transfer.to')}
          options={TARGETS.map((value) => ({ value, label: t(`transfer.${value}`) }))}
          value={target}
          onChange={setTarget}
        />
      </View>
      {target === 'colleague' ? (
        <ColleaguePicker
          role="radio"
          selectedIds={colleague ? [colleague.id] : []}
          excludedIds={colleagues
            .filter((one) => one.extension === remoteNumber)
            .map(({ id }) => id)}
          onPick={setColleague}
        />
      ) : (
        <View style={styles.part}>
          <NumberBox
            autoFocus
            label={t('dialer.placeholder')}
            placeholder={t('dialer.placeholder')}
            defaultValue={typed}
            invalid={problem !== null}
            onChangeText={(text) => {
              setTyped(text);
              setProblem(null);
            }}
            onSubmitEditing={transfer}
          />
          {problem && (
            <Text role="alert" variant="detail" tone="danger">
              {t(`refusals.${problem}`)}
            </Text>
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

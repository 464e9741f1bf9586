import { useNavigation } from '@react-navigation/native';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_NOTE_LENGTH } from '@schemas/actions/inbox';
import type { User } from '@schemas/user';
import { Button } from '@/components/ui/button';
import { ColleaguePicker } from '@/components/ui/colleague-picker';
import { InputBox } from '@/components/ui/input-box';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { TOUCH } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';

interface TransferSheetProps {
  conversationId: string;
  open: boolean;
  onClose: () => void;
}

/** Keep it mounted: the note then survives a sheet that was closed by accident. */
export function TransferSheet({ conversationId, ...sheet }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const [to, setTo] = useState<User | null>(null);
  const [note, setNote] = useState('');
  const transfer = useAction('inbox.transfer');
  const tooLong = note.trim().length > MAX_NOTE_LENGTH;

  function send({ id, displayName }: User): void {
    const onSuccess = (): void => {
      sheet.onClose();
      showToast(t('transfer.done', { name: displayName }));
      navigation.goBack();
    };
    transfer.mutate({ conversationId, toUserId: id, note }, { onSuccess });
  }

  // Until someone is picked, the search needs all the room that the keyboard leaves.
  const footer = to && (
    <>
      <Text aria-hidden variant="detail" weight="medium">
        {t('transfer.note')}
      </Text>
      <InputBox
        multiline
        label={t('transfer.note')}
        placeholder={t('transfer.noteHint')}
        value={note}
        invalid={tooLong}
        onChangeText={setNote}
        style={styles.note}
      />
      {tooLong && (
        <Text role="alert" variant="detail" tone="danger">
          {t('transfer.tooLong', { most: MAX_NOTE_LENGTH })}
        </Text>
      )}
      <Button
        label={t('menu.transfer')}
        disabled={tooLong}
        busy={transfer.isPending}
        onPress={() => send(to)}
      />
    </>
  );
  return (
    <Sheet {...sheet} flush title={t('transfer.title')} icon={IconUserShare} footer={footer}>
      <ColleaguePicker role="radio" selectedIds={to ? [to.id] : []} onPick={setTo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: TOUCH * 1.5, maxHeight: TOUCH * 2 } });

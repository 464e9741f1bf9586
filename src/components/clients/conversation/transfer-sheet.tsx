import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import IconUserShare from '@tabler/icons-react-native/IconUserShare';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { inboxActions, MAX_NOTE_LENGTH } from '@schemas/actions/inbox';
import type { User } from '@schemas/user';
import { Button } from '@/components/ui/button';
import { ColleaguePicker } from '@/components/ui/colleague-picker';
import { FormField } from '@/components/ui/form-field';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { TOUCH } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';

const noteSchema = inboxActions['inbox.transfer'].input.pick({ note: true });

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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const transfer = useAction('inbox.transfer');
  const done = transfer.isSuccess;
  useEffect(() => {
    if (done && navigation.isFocused()) navigation.goBack();
  }, [done, navigation]);

  function send({ id, displayName }: User, note: string): void {
    const onSuccess = (): void => {
      sheet.onClose();
      showToast(t('transfer.done', { name: displayName }));
    };
    transfer.mutate({ conversationId, toUserId: id, note }, { onSuccess });
  }

  // Until someone is picked, the search needs all the room that the keyboard leaves.
  const footer = to && (
    <>
      <FormField
        multiline
        control={control}
        name="note"
        label={t('transfer.note')}
        placeholder={t('transfer.noteHint')}
        invalidText={t('transfer.tooLong', { most: MAX_NOTE_LENGTH })}
        style={styles.note}
      />
      <Button
        label={t('menu.transfer')}
        busy={transfer.isPending}
        onPress={() => void handleSubmit(({ note }) => send(to, note))()}
      />
    </>
  );
  return (
    <>
      <Sheet {...sheet} flush title={t('transfer.title')} icon={IconUserShare} footer={footer}>
        <ColleaguePicker role="radio" selectedIds={to ? [to.id] : []} onPick={setTo} />
      </Sheet>
      <LeaveGuard unsaved={formState.isDirty && !done} />
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: TOUCH * 1.5, maxHeight: TOUCH * 2 } });

import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { chatActions } from '@schemas/actions/chat';
import type { TeamChat } from '@schemas/team-chat';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useMe } from '@/hooks/use-services';
import { GroupNameField, MemberPicker } from './group-fields';

interface ChangeProps {
  group: TeamChat;
  onClose: () => void;
}

export function RenameSheet({ group, onClose }: ChangeProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const rename = useAction('chat.rename', { onSuccess: onClose });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(chatActions['chat.rename'].input),
    defaultValues: { chatId: group.id, name: group.name ?? '' },
  });
  const submit = (): void => void handleSubmit((values) => rename.mutate(values))();
  const save = <Button label={t('common:save')} busy={rename.isPending} onPress={submit} />;
  return (
    <Sheet open onClose={onClose} title={t('group.rename')} footer={save}>
      <GroupNameField autoFocus control={control} name="name" onSubmitEditing={submit} />
    </Sheet>
  );
}

export function AddMembersSheet({ group, onClose }: ChangeProps): ReactElement {
  const { t } = useTranslation('chat');
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const add = useAction('chat.addMembers', { onSuccess: onClose });
  const confirm = (
    <Button
      label={t('group.add')}
      disabled={memberIds.length === 0}
      busy={add.isPending}
      onPress={() => add.mutate({ chatId: group.id, memberIds })}
    />
  );
  return (
    <Sheet flush open onClose={onClose} title={t('group.addMembers')} footer={confirm}>
      <MemberPicker value={memberIds} onChange={setMemberIds} excludedIds={group.memberIds} />
    </Sheet>
  );
}

/** Removing oneself is leaving. */
export function RemoveMemberSheet({
  group,
  userId,
  onClose,
  onLeft,
}: ChangeProps & { userId: string; onLeft: () => void }): ReactElement {
  const { t } = useTranslation('chat');
  const name = useEmployeeName()(userId);
  const leaving = userId === useMe().id;
  const remove = useAction('chat.removeMember', { onSuccess: leaving ? onLeft : onClose });
  const words = leaving ? 'group.leaving' : 'group.removing';
  return (
    <ConfirmSheet
      open
      danger
      onClose={onClose}
      title={t(`${words}.question`)}
      text={t(`${words}.effect`, { name })}
      confirmLabel={t(`${words}.confirm`)}
      busy={remove.isPending}
      onConfirm={() => remove.mutate({ chatId: group.id, userId })}
    />
  );
}

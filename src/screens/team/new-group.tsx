import { zodResolver } from '@hookform/resolvers/zod';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newGroupSchema } from '@schemas/actions/chat';
import { MIN_OTHER_MEMBERS } from '@schemas/team-chat';
import { newId } from '@/api-client/documents';
import { GroupNameField, MemberPicker } from '@/components/team/group-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useWorkspace } from '@/hooks/use-services';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/navigation/screen';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('chat');
  const { backend } = useWorkspace().account;
  const [requestId] = useState(() => newId(backend));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newGroupSchema),
    defaultValues: { requestId, name: '', memberIds: [] },
  });
  const { value: memberIds, onChange } = useController({ control, name: 'memberIds' }).field;
  const missing = MIN_OTHER_MEMBERS - memberIds.length;

  const { mutate, data: created, isPending } = useAction('chat.createGroup');
  useEffect(() => {
    if (created) navigation.replace('TeamChat', created);
  }, [created, navigation]);

  const footer = (
    <>
      <Text variant="detail" tone="muted" centered aria-live="polite">
        {missing > 0
          ? t('group.pickMore', { count: missing })
          : t('group.picked', { count: memberIds.length })}
      </Text>
      <Button
        label={t('group.create')}
        disabled={missing > 0}
        busy={isPending}
        onPress={() => void handleSubmit((group) => mutate(group))()}
      />
    </>
  );
  return (
    <Screen title={t('group.new')} footer={footer}>
      <Card>
        <GroupNameField control={control} name="name" />
      </Card>
      <Card flush title={t('group.members')} icon={IconUsers}>
        <MemberPicker value={memberIds} onChange={onChange} />
      </Card>
      <LeaveGuard unsaved={formState.isDirty && !created} />
    </Screen>
  );
}

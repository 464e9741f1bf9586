import IconLogout from '@tabler/icons-react-native/IconLogout';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconUserMinus from '@tabler/icons-react-native/IconUserMinus';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ownerOf, type TeamChat } from '@schemas/team-chat';
import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useDirectory, useMe } from '@/hooks/use-services';
import { AddMembersSheet, RemoveMemberSheet, RenameSheet } from './group-changes';

type Step = 'details' | 'rename' | 'add' | { remove: string };

interface GroupSheetProps {
  group: TeamChat;
  onClose: () => void;
  onLeft: () => void;
}

export function GroupSheet({ group, onClose, onLeft }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const me = useMe();
  const { byId } = useDirectory();
  const nameOf = useEmployeeName();
  const ownerId = ownerOf(group, byId);
  const [step, setStep] = useState<Step>('details');

  const change = { group, onClose: () => setStep('details') };
  if (step === 'rename') return <RenameSheet {...change} />;
  if (step === 'add') return <AddMembersSheet {...change} />;
  if (step !== 'details')
    return <RemoveMemberSheet {...change} userId={step.remove} onLeft={onLeft} />;

  function drawMember(id: string): ReactElement {
    const [name, extension] = [nameOf(id), byId.get(id)?.extension];
    const facts = [
      id === me.id && t('list.you'),
      id === ownerId && t('group.owner'),
      extension && t('common:extension', { extension }),
    ];
    const remove = ownerId === me.id && id !== me.id && (
      <IconButton
        icon={IconUserMinus}
        size="md"
        tone="muted"
        label={t('group.removeNamed', { name })}
        onPress={() => setStep({ remove: id })}
      />
    );
    const detail = facts.filter(Boolean).join(' · ');
    return (
      <Row key={id} title={name} detail={detail} leading={<Avatar name={name} />} action={remove} />
    );
  }

  return (
    <Sheet flush open onClose={onClose} title={group.name ?? ''} icon={IconUsers}>
      <Row
        title={t('group.rename')}
        leading={<IconDisc glyph={IconPencil} accent="primary" />}
        onPress={() => setStep('rename')}
      />
      <Row
        title={t('group.addMembers')}
        leading={<IconDisc glyph={IconUserPlus} accent="primary" />}
        onPress={() => setStep('add')}
      />
      <Row
        title={t('group.leave')}
        titleTone="danger"
        leading={<IconDisc glyph={IconLogout} accent="danger" />}
        onPress={() => setStep({ remove: me.id })}
      />
      <Divider />
      <Text
        role="heading"
        aria-level={2}
        variant="detail"
        weight="semibold"
        tone="muted"
        style={styles.heading}
      >
        {t('group.memberCount', { count: group.memberIds.length })}
      </Text>
      {group.memberIds.map(drawMember)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});

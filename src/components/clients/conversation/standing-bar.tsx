import IconLock from '@tabler/icons-react-native/IconLock';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClientConversation } from '@schemas/conversation';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useMe } from '@/hooks/use-services';
import type { Thread } from '@/hooks/use-threads';
import { WaitingTime } from '../waiting-time';

/** How a conversation of each status becomes the user's own. */
export const CLAIMS = {
  unattended: 'inbox.take',
  closed: 'inbox.reopen',
  private: 'supervisor.takeOver',
} as const;

function ClaimBar({ conversation }: { conversation: ClientConversation }): ReactElement {
  const { t } = useTranslation('inbox');
  const nameOf = useEmployeeName();
  const { id, status, assigneeId, unansweredAt } = conversation;
  const claim = useAction(CLAIMS[status]);
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Text variant="detail" tone="muted" style={styles.text}>
          {t(`standing.${status}`, { name: assigneeId && nameOf(assigneeId) })}
        </Text>
        {unansweredAt !== null && <WaitingTime since={unansweredAt} />}
      </View>
      <Button
        label={t(`claim.${status}`)}
        busy={claim.isPending}
        onPress={() => claim.mutate({ conversationId: id })}
      />
    </View>
  );
}

interface StandingBarProps {
  thread?: Thread;
  conversation?: ClientConversation;
}

/** Stands where the composer would: why the user cannot reply, and what would let them. */
export function StandingBar({ thread, conversation }: StandingBarProps): ReactElement | null {
  const { t } = useTranslation('inbox');
  const [me, nameOf] = [useMe(), useEmployeeName()];
  if (!thread) return <Banner accent="info" icon={IconPhone} text={t('standing.callsOnly')} />;
  if (thread.readable || !thread.assigneeId) {
    return conversation && conversation.assigneeId !== me.id ? (
      <ClaimBar conversation={conversation} />
    ) : null;
  }
  const text =
    thread.takenFromId === me.id
      ? t('standing.takenOver', { name: nameOf(thread.assigneeId) })
      : t('reasons.already-taken');
  return <Banner icon={IconLock} text={text} />;
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.xs },
  text: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { radius, space } from '@/constants/tokens';
import { useWorkspace } from '@/hooks/use-services';
import type { Call } from '@/services/call/state';
import { useCaller } from '../use-caller';
import { useMicrophoneFix } from '../use-microphone';

/** A second call that rings while the screen belongs to the first. */
export function WaitingCall({
  call,
  answerLabel,
}: {
  call: Call;
  answerLabel: string;
}): ReactElement {
  const { t } = useTranslation('calls');
  const { calls } = useWorkspace().calling;
  const { name, title } = useCaller(call.remoteNumber);
  const hasMicrophone = useMicrophoneFix() === null;
  return (
    <Card flush style={styles.card}>
      <View role="alert" aria-live="assertive">
        <Row title={title} detail={t('incoming.second')} leading={<Avatar name={name ?? ''} />} />
      </View>
      <View style={styles.choices}>
        <Button
          compact
          variant="danger"
          label={t('incoming.decline')}
          onPress={() => calls.ask(call.id, { type: 'hang-up' })}
          style={styles.choice}
        />
        <Button
          compact
          label={answerLabel}
          disabled={!hasMicrophone}
          onPress={() => calls.answer(call.id)}
          style={styles.choice}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl },
  choices: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingTop: 0 },
  choice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});

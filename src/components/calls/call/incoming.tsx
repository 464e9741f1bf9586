import IconMicrophoneOff from '@tabler/icons-react-native/IconMicrophoneOff';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/hooks/use-services';
import type { Call } from '@/services/call/state';
import { useMicrophoneFix } from '../use-microphone';
import { useShortScreen } from '../use-short-screen';
import { HangUpGlyph } from './hang-up-glyph';
import { Party } from './party';
import { ButtonRow, RoundButton } from './round-button';
import { Stage } from './stage';
import { WaitingCall } from './waiting-call';

export function Incoming({ call, waiting }: { call: Call; waiting?: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const { calls } = useWorkspace().calling;
  const microphoneFix = useMicrophoneFix();
  const short = useShortScreen();

  const controls = (
    <>
      {microphoneFix && (
        <Banner
          inset
          icon={IconMicrophoneOff}
          text={t('microphone.title')}
          action={microphoneFix}
        />
      )}
      <ButtonRow>
        <RoundButton
          fill="danger"
          icon={HangUpGlyph}
          label={t('incoming.decline')}
          onPress={() => calls.ask(call.id, { type: 'hang-up' })}
        />
        <RoundButton
          fill="primary"
          icon={IconPhone}
          label={t('incoming.answer')}
          disabled={microphoneFix !== null}
          onPress={() => calls.answer(call.id)}
        />
      </ButtonRow>
    </>
  );
  return (
    <Stage
      mood="primary"
      controls={controls}
      above={waiting && <WaitingCall call={waiting} answerLabel={t('incoming.answer')} />}
    >
      <Party number={call.remoteNumber} avatar={short ? 88 : 132} pulsing>
        <Text role="alert" variant="title" weight="regular">
          {t('status.ringing')}
        </Text>
      </Party>
    </Stage>
  );
}

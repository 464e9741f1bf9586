import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconX from '@tabler/icons-react-native/IconX';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNumber } from '@schemas/phone-number';
import { Text } from '@/components/ui/text';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useWorkspace } from '@/hooks/use-services';
import type { EndedCall } from '@/platform/sip-engine';
import { endedAsMeant, endingOf } from '@/services/call/status';
import { formatDuration } from '@/utils/dates';
import { useShortScreen } from '../use-short-screen';
import { Party } from './party';
import { ButtonRow, RoundButton } from './round-button';
import { Stage } from './stage';

export function Ended({ call }: { call: EndedCall }): ReactElement {
  const { t } = useTranslation('calls');
  const { calls } = useWorkspace().calling;
  const placeCall = usePlaceCall();
  const short = useShortScreen();
  const wentWrong = !endedAsMeant(call);
  const withheld = 'problem' in parseNumber(call.remoteNumber);

  // Neither layout puts "Call again" where "Hang up" was a moment ago.
  const controls = (
    <ButtonRow>
      <RoundButton icon={IconX} label={t('call.close')} onPress={calls.dismiss} fill="neutral" />
      {wentWrong && !withheld && (
        <RoundButton
          fill="primary"
          icon={IconPhone}
          label={t('call.again')}
          onPress={() => placeCall(call.remoteNumber)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Stage mood={wentWrong ? 'danger' : null} controls={controls}>
      <Party number={call.remoteNumber} avatar={short ? 88 : 104}>
        <Text
          role="alert"
          variant="title"
          weight="regular"
          tone={wentWrong ? 'danger' : 'text'}
          centered
        >
          {t(`ended.${endingOf(call)}`)}
        </Text>
        {call.connectedAt !== null && (
          <Text tone="muted">
            {formatDuration(Math.round((call.endedAt - call.connectedAt) / 1000))}
          </Text>
        )}
      </Party>
    </Stage>
  );
}

import { useNavigation } from '@react-navigation/native';
import IconUserCircle from '@tabler/icons-react-native/IconUserCircle';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isMissed, type LoggedCall } from '@schemas/call-record';
import { parseNumber } from '@schemas/phone-number';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { showToast } from '@/components/ui/toast';
import { useDates } from '@/hooks/use-dates';
import { usePlaceCall } from '@/hooks/use-place-call';
import { outcomeOf } from '@/services/call-log/outcome';
import { useCaller } from '../use-caller';
import { CallIcon } from './call-icon';

export function CallRow({ call }: { call: LoggedCall }): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  // A call that the server has not seen yet may still turn out to be a customer's.
  const { title, card } = useCaller(call.remoteNumber, call.customerId !== null);
  const time = useDates().time(call.startedAt);
  const outcome = t(`outcomes.${outcomeOf(call)}`);
  // Beside a time of day, "4:05" would read as another one.
  const length = { minutes: Math.floor(call.durationSec / 60), seconds: call.durationSec % 60 };
  const duration =
    call.result === 'answered'
      ? t(length.minutes > 0 ? 'log.minutes' : 'log.seconds', length)
      : null;
  const isCustomer = card !== null && 'customerId' in card;

  function callBack(): void {
    if ('problem' in parseNumber(call.remoteNumber)) showToast(t('refusals.withheld'), 'warning');
    else placeCall(call.remoteNumber);
  }

  return (
    <Row
      aria-label={[title, outcome, time, duration].filter(Boolean).join(', ')}
      accessibilityHint={t('log.callBack')}
      title={title}
      titleTone={isMissed(call) ? 'danger' : 'strong'}
      detail={`${time} · ${duration ?? outcome}`}
      leading={<CallIcon call={call} />}
      onPress={callBack}
      action={
        card && (
          <IconButton
            icon={isCustomer ? IconUserCircle : IconUserPlus}
            tone={isCustomer ? 'primary' : 'muted'}
            label={t(isCustomer ? 'customer.historyOf' : 'customer.addNumber', { name: title })}
            onPress={() => navigation.navigate('Customer', card)}
          />
        )
      }
    />
  );
}

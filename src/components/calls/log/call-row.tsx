import { useNavigation } from '@react-navigation/native';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconUserCircle from '@tabler/icons-react-native/IconUserCircle';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isMissed, type LoggedCall } from '@schemas/call-record';
import { parseNumber } from '@schemas/phone-number';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { showToast } from '@/components/ui/toast';
import { TOUCH } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useCaller } from '../use-caller';
import { CallIcon } from './call-icon';
import { useCallWords } from './use-call-words';

interface CallRowProps {
  call: LoggedCall;
  /** Shows that a tap calls, for lists where that is not expected. */
  callButton?: boolean;
}

export const CallRow = memo(function CallRow({ call, callButton }: CallRowProps): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  // A call that the server has not seen yet may still turn out to be a customer's.
  const { title, card } = useCaller(call.remoteNumber, call.customerId !== null);
  const time = useDates().time(call.startedAt);
  const { outcome, duration } = useCallWords(call);
  const isCustomer = card !== null && 'customerId' in card;
  const withheld = 'problem' in parseNumber(call.remoteNumber);

  function callBack(): void {
    if (withheld) showToast(t('refusals.withheld'), 'warning');
    else placeCall(call.remoteNumber);
  }

  return (
    <Row
      aria-label={[title, outcome, time, duration, callButton && t('log.callBack')]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={callButton ? undefined : t('log.callBack')}
      title={title}
      titleTone={isMissed(call) ? 'danger' : 'strong'}
      detail={`${time} · ${duration ?? outcome}`}
      leading={<CallIcon call={call} />}
      trailing={callButton && !withheld && <Icon glyph={IconPhone} size="lg" tone="primary" />}
      onPress={callBack}
      action={
        card ? (
          <IconButton
            icon={isCustomer ? IconUserCircle : IconUserPlus}
            tone={isCustomer ? 'primary' : 'muted'}
            label={t(isCustomer ? 'customer.cardOf' : 'customer.addNumber', { name: title })}
            onPress={() => navigation.navigate('Customer', card)}
          />
        ) : (
          callButton && <View style={{ width: TOUCH }} />
        )
      }
    />
  );
});

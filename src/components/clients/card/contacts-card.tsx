import IconAddressBook from '@tabler/icons-react-native/IconAddressBook';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Customer } from '@schemas/customer';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { usePlaceCall } from '@/hooks/use-place-call';

export function ContactsCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('inbox');
  const placeCall = usePlaceCall();
  const { phones, emails, claimedEmails } = customer;
  const isEmpty = phones.length + emails.length + claimedEmails.length === 0;
  return (
    <Card flush={!isEmpty} title={t('card.contacts')} icon={IconAddressBook}>
      {isEmpty && <Text tone="muted">{t('card.noContacts')}</Text>}
      {phones.map((number) => (
        <Row
          key={number}
          wrap
          title={number}
          detail={t('form.phones.label')}
          aria-label={t('card.call', { number })}
          trailing={<IconDisc glyph={IconPhone} accent="primary" />}
          onPress={() => placeCall(number)}
        />
      ))}
      {emails.map((address) => (
        <Row key={address} wrap title={address} detail={t('form.emails.label')} />
      ))}
      {claimedEmails.map((address) => (
        <Row key={address} wrap title={address} detail={t('card.claimed')} />
      ))}
    </Card>
  );
}

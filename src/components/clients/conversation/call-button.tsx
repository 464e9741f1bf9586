import IconPhone from '@tabler/icons-react-native/IconPhone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { usePlaceCall } from '@/hooks/use-place-call';

/** Calls a customer, asking which number if they have several. */
export function CallButton({ phones }: { phones: string[] }): ReactElement | null {
  const { t } = useTranslation('inbox');
  const placeCall = usePlaceCall();
  const [asking, setAsking] = useState(false);
  const [first, ...others] = phones;
  if (!first) return null;

  function call(number: string): void {
    setAsking(false);
    placeCall(number);
  }

  return (
    <>
      <IconButton
        icon={IconPhone}
        tone="primary"
        label={t('menu.call')}
        onPress={() => (others.length > 0 ? setAsking(true) : call(first))}
      />
      <Sheet flush open={asking} onClose={() => setAsking(false)} title={t('menu.call')}>
        {phones.map((number) => (
          <Row
            key={number}
            title={number}
            leading={<Icon glyph={IconPhone} size="lg" tone="primary" />}
            onPress={() => call(number)}
          />
        ))}
      </Sheet>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconUserPlus from '@tabler/icons-react-native/IconUserPlus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useCaller } from '../use-caller';
import { useShortScreen } from '../use-short-screen';
import { Halo } from './halo';

function variantFor({ length }: string, shortScreen: boolean): 'title' | 'headline' | 'display' {
  if (length > 30) return 'title';
  return shortScreen || length > 18 ? 'headline' : 'display';
}

interface PartyProps {
  number: string;
  /** The avatar's size. With none, only the words show. */
  avatar: number | null;
  pulsing?: boolean;
  /** How the call is doing. */
  children: ReactNode;
}

/** Who is at the other end, with the way to their customer card. */
export function Party({ number, avatar, pulsing, children }: PartyProps): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const { name, title, detail, card } = useCaller(number);
  const variant = variantFor(title, useShortScreen());
  return (
    <View style={styles.party}>
      {avatar !== null && <Halo name={name ?? ''} size={avatar} pulsing={pulsing} />}
      <Text
        role="heading"
        variant={variant}
        tone="strong"
        centered
        numberOfLines={2}
        style={styles.name}
      >
        {title}
      </Text>
      {detail ? <Text tone="muted">{detail}</Text> : null}
      {children}
      {card && (
        <Button
          compact
          variant="ghost"
          icon={'customerId' in card ? IconHistory : IconUserPlus}
          label={t('customerId' in card ? 'customer.history' : 'customer.add')}
          onPress={() =>
            'customerId' in card
              ? navigation.navigate('History', card)
              : navigation.navigate('Customer', card)
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  party: { alignItems: 'center', gap: space.xs },
  name: { alignSelf: 'stretch', marginTop: space.xs },
});

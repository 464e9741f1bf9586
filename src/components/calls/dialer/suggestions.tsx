import IconPhone from '@tabler/icons-react-native/IconPhone';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/ui/avatar';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useWorkspace } from '@/hooks/use-services';
import { suggest } from '@/services/contacts/phone-book';

/** The colleagues and contacts that match what has been typed. A tap calls. */
export const Suggestions = memo(function Suggestions({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const placeCall = usePlaceCall();
  const { colleagues, addressBook } = useStore(useWorkspace().calling.contacts.store);
  const people = suggest([colleagues, addressBook], typed);

  if (people.length === 0) {
    return (
      <View style={styles.nothing}>
        <Text variant="detail" tone="muted" centered>
          {typed === '' && t('dialer.hint')}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.list}>
      <Card flush>
        {people.map(({ name, number, isColleague }, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Row
              title={name}
              detail={isColleague ? t('common:extension', { extension: number }) : number}
              leading={<Avatar name={name} />}
              trailing={<Icon glyph={IconPhone} tone="primary" />}
              onPress={() => placeCall(number)}
            />
          </Fragment>
        ))}
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  nothing: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xxl, overflow: 'hidden' },
  list: { padding: space.md },
});

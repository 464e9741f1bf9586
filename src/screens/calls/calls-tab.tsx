import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import IconDialpad from '@tabler/icons-react-native/IconDialpad';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import IconPhoneCheck from '@tabler/icons-react-native/IconPhoneCheck';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallRow } from '@/components/calls/log/call-row';
import { CardList } from '@/components/ui/card-list';
import { Fab, FAB_CLEARANCE } from '@/components/ui/fab';
import { Segments } from '@/components/ui/segments';
import { space } from '@/constants/tokens';
import { useDates } from '@/hooks/use-dates';
import { useLiveList } from '@/hooks/use-live-list';
import { useWorkspace } from '@/hooks/use-services';
import type { TabRoutes } from '@/navigation/routes';

const FILTERS = ['all', 'missed'] as const;

export function CallsTab({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabRoutes, 'Calls'>): ReactElement {
  const { t } = useTranslation('calls');
  const { day } = useDates();
  const navigation = useNavigation();
  const { calling, account } = useWorkspace();
  const filter = route.params?.filter ?? 'all';
  const list = useLiveList(useCallback(() => calling.callLog.open(filter), [calling, filter]));

  // Whoever has opened the Missed list needs no reminder in the shade.
  useFocusEffect(
    useCallback(() => {
      if (filter !== 'missed') return;
      account.platform.systemCalls
        .clearMissedCalls()
        .catch(account.log.failure('clearing notices'));
    }, [account, filter]),
  );

  return (
    <View style={styles.tab}>
      <View style={styles.filter}>
        <Segments
          label={t('log.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`log.${value}`) }))}
          value={filter}
          onChange={(chosen) => tab.setParams({ filter: chosen })}
        />
      </View>
      <CardList
        key={filter}
        items={list.items}
        list={list}
        keyOf={(call) => call.callId}
        headingOf={(call) => day(call.startedAt)}
        renderRow={(call) => <CallRow call={call} />}
        clearance={FAB_CLEARANCE}
        empty={{
          icon: filter === 'all' ? IconPhone : IconPhoneCheck,
          title: t(`log.empty.${filter}`),
          text: t(`log.empty.${filter}Hint`),
        }}
      />
      <Fab
        icon={IconDialpad}
        label={t('log.openDialer')}
        onPress={() => navigation.navigate('Dialer')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 }, filter: { padding: space.md } });

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallStats } from '@schemas/call-stats';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { space } from '@/constants/tokens';
import { useEmployeeName } from '@/hooks/use-employee-name';
import { useDirectory } from '@/hooks/use-services';
import type { Days } from '@/services/supervisor/periods';
import { AgentBar } from './agent-bar';

/** A large team shows this many at first, so that its conversations stay within reach. */
const FOLDED = 6;
const ORDERS = ['busiest', 'missed', 'name'] as const;

type Bar = CallStats & { name: string };
const total = ({ accepted, missed }: CallStats): number => accepted + missed;
const COMPARE: Record<(typeof ORDERS)[number], (a: Bar, b: Bar) => number> = {
  busiest: (a, b) => total(b) - total(a),
  missed: (a, b) => b.missed - a.missed,
  name: (a, b) => a.name.localeCompare(b.name),
};

export function AgentChart({ stats, days }: { stats: CallStats[]; days: Days }): ReactElement {
  const { t } = useTranslation('supervisor');
  const navigation = useNavigation();
  const [{ byId }, nameOf] = [useDirectory(), useEmployeeName()];
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('busiest');
  const [unfolded, setUnfolded] = useState(false);
  const hasLeft = ({ agentId }: CallStats): boolean => byId.get(agentId)?.active === false;
  const most = Math.max(...stats.map(total));

  const bars = stats
    .filter((agent) => total(agent) > 0 || !hasLeft(agent))
    .map((agent): Bar => {
      const name = nameOf(agent.agentId);
      return { ...agent, name: hasLeft(agent) ? t('chart.deactivated', { name }) : name };
    })
    .sort((a, b) => COMPARE[order](a, b) || COMPARE.name(a, b));
  const isLarge = bars.length > FOLDED;

  return (
    <View role="group" aria-label={t('chart.label')} style={styles.chart}>
      {isLarge && (
        <View style={styles.order}>
          <Segments
            label={t('chart.order')}
            options={ORDERS.map((value) => ({ value, label: t(`chart.orders.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
        </View>
      )}
      {(unfolded ? bars : bars.slice(0, FOLDED)).map((bar) => (
        <AgentBar
          key={bar.agentId}
          name={bar.name}
          stats={bar}
          most={most}
          onPress={() => navigation.navigate('AgentCalls', { agentId: bar.agentId, days })}
        />
      ))}
      {isLarge && (
        <Button
          variant="ghost"
          label={unfolded ? t('chart.fewer') : t('chart.everyone', { total: bars.length })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingBottom: space.sm },
  order: { paddingHorizontal: space.md, paddingBottom: space.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHANNELS, STATUSES } from '@schemas/conversation';
import type { ConversationFilter } from '@/api-client/conversations';
import { Chip, ChipRow } from '@/components/ui/chip';
import { iconSize, space } from '@/constants/tokens';
import { ChannelIcon } from '../channel-icon';

interface FilterChipsProps {
  filter: ConversationFilter;
  onChange: (filter: ConversationFilter) => void;
}

function toggled<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((each) => each !== value) : [...values, value];
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('inbox');
  const { channels, statuses } = filter;
  return (
    <View style={styles.rows}>
      <View role="radiogroup" aria-label={t('list.status')}>
        <ChipRow>
          <Chip
            role="radio"
            label={t('list.all')}
            selected={statuses.length === 0}
            onPress={() => onChange({ channels, statuses: [] })}
          />
          {STATUSES.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={t(`filters.${status}`)}
              selected={statuses.includes(status)}
              onPress={() => onChange({ channels, statuses: [status] })}
            />
          ))}
        </ChipRow>
      </View>
      <ChipRow>
        {CHANNELS.map((channel) => (
          <Chip
            key={channel}
            label={t(`channels.${channel}`)}
            leading={<ChannelIcon channel={channel} size={iconSize.md} />}
            selected={channels.includes(channel)}
            onPress={() => onChange({ statuses, channels: toggled(channels, channel) })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

// A chip's touch target already reaches beyond what is drawn.
const styles = StyleSheet.create({ rows: { marginTop: -space.sm, marginBottom: space.sm } });

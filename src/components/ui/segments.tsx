import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, shadow, space, TOUCH } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface SegmentsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="detail"
                weight="semibold"
                tone={chosen ? 'primary' : 'muted'}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
  },
  chosen: { backgroundColor: colors.raised, boxShadow: shadow.sm },
}));

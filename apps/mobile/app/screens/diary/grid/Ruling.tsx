import { timeOfDayAt } from '@dlt/domain/openTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colours } from '@/constants/theme';
import { PIXELS_PER_MINUTE, type Minutes } from './layout';

export const HOUR_LABELS_WIDTH = 32;

const hoursIn = ({ from, to }: Minutes): number[] =>
  Array.from({ length: (to - from) / 60 }, (_, hour) => from + hour * 60);

export function HourLabels({ shown }: { shown: Minutes }): ReactNode {
  return (
    <View aria-hidden style={{ width: HOUR_LABELS_WIDTH }}>
      {hoursIn(shown).map((minute) => (
        <View key={minute} style={styles.hour}>
          <Text centred size="caption" tone="muted" style={styles.label}>
            {timeOfDayAt(minute).slice(0, 2)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function HourLines({ shown }: { shown: Minutes }): ReactNode {
  return hoursIn(shown).map((minute) => <View key={minute} style={styles.hour} />);
}

const styles = StyleSheet.create({
  hour: { height: 60 * PIXELS_PER_MINUTE, borderBottomWidth: 1, borderColor: colours.divider },
  label: { paddingTop: 2 },
});

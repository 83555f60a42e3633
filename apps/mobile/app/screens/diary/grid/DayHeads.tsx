import type { LocalDate } from '@dlt/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { LONG_DAY } from '@/constants/dateParts';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import type { Day } from './layout';
import { HOUR_LABELS_WIDTH } from './Ruling';

interface DayHeadsProps {
  days: Day[];
  onChoose: (date: LocalDate) => void;
}

export function DayHeads({ days, onChoose }: DayHeadsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (
    <View testID="week-heads" style={styles.heads}>
      {days.map(({ date, off }) => (
        <Tappable
          key={date}
          aria-label={[formats.date(date, LONG_DAY), off && t('diary.daysOff.one')]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onChoose(date)}
          style={styles.head}
        >
          <Text size="caption" tone="muted">
            {formats.date(date, { weekday: 'narrow' })}
          </Text>
          <View style={[styles.number, date === today && styles.today]}>
            <Text
              centred
              weight="semibold"
              tone={date === today ? 'inverse' : 'ink'}
              style={off && styles.off}
            >
              {formats.date(date, { day: 'numeric' })}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: {
    flexDirection: 'row',
    paddingLeft: HOUR_LABELS_WIDTH,
    borderBottomWidth: 1,
    borderColor: colours.border,
  },
  head: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingBottom: 4 },
  number: { minWidth: 28, minHeight: 28, justifyContent: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colours.ink },
  off: { textDecorationLine: 'line-through' },
});

import { datesOfWeek, mondayOf, type LocalDate } from '@dlt/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/Layout';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { WeekStepper } from '@/components/WeekStepper';
import { LONG_DAY } from '@/constants/dateParts';
import { colours, radii } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';

interface DayStripProps {
  day: LocalDate;
  isFree: (date: LocalDate) => boolean;
  onChange: (date: LocalDate) => void;
}

/** One week of days, with a dot under those that have a free start. */
export function DayStrip({ day, isFree, onChange }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const monday = mondayOf(day);

  return (
    <View style={styles.strip}>
      <WeekStepper
        monday={monday}
        first={mondayOf(today)}
        onChange={(other) => onChange(other < today ? today : other)}
      />
      <Row gap={0} role="radiogroup" aria-label={t('booking.filter.date')}>
        {datesOfWeek(monday).map((date) => {
          const [chosen, free] = [date === day, isFree(date)];
          const spoken = formats.date(date, LONG_DAY);
          const tone = chosen ? 'inverse' : free ? 'ink' : 'muted';
          return (
            <Tappable
              key={date}
              role="radio"
              aria-checked={chosen}
              aria-label={free ? spoken : `${spoken}: ${t('booking.noFreeTime')}`}
              disabled={date < today}
              onPress={() => onChange(date)}
              style={[styles.day, chosen && styles.chosen, date < today && styles.past]}
            >
              <Text size="caption" tone={tone} maxFontSizeMultiplier={1.3}>
                {formats.date(date, { weekday: 'short' })}
              </Text>
              <Text weight={free ? 'bold' : 'regular'} tone={tone} maxFontSizeMultiplier={1.6}>
                {formats.date(date, { day: 'numeric' })}
              </Text>
              <View style={[styles.dot, free && styles.free]} />
            </Tappable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized days need the gutters of a 320 px screen.
  strip: { marginHorizontal: -10 },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 8, borderRadius: radii.card },
  chosen: { backgroundColor: colours.ink },
  past: { opacity: 0.4 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  free: { backgroundColor: colours.accent },
});

import { MINUTES_PER_DAY } from '@dlt/domain/calendar';
import { dailyHours } from '@dlt/domain/contract/availability';
import { minuteOf, timeOfDayAt } from '@dlt/domain/openTime';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { WhenField } from '@/components/Form/WhenField';
import { Row } from '@/components/Layout';
import { scalable } from '@/components/Text/scalable';

/** A time picker has no 24:00, so an end of 00:00 means the end of the day. */
export const pickedHours = z
  .object({ from: z.string(), to: z.string().transform((to) => (to === '00:00' ? '24:00' : to)) })
  .pipe(dailyHours);

export const asPicked = (time: string): string => (time === '24:00' ? '00:00' : time);

/** Where picked hours end when they keep their length from another start, midnight at the latest. */
export function endWhenMoved({ from, to }: z.input<typeof pickedHours>, start: string): string {
  const length = (minuteOf(to) || MINUTES_PER_DAY) - minuteOf(from);
  return asPicked(timeOfDayAt(Math.min(minuteOf(start) + length, MINUTES_PER_DAY)));
}

interface RangeFieldsProps<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  mode: 'date' | 'time';
  from: Path<Typed>;
  to: Path<Typed>;
  /** For an end that should follow the start. */
  onPick?: (end: 'from' | 'to', value: string) => void;
}

/** Two times or two dates, side by side where they fit. */
export function RangeFields<Typed extends FieldValues, Valid>({
  control,
  mode,
  onPick,
  ...names
}: RangeFieldsProps<Typed, Valid>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap={12} align="flex-start">
      {(['from', 'to'] as const).map((end) => (
        <View
          key={end}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: scalable(mode === 'time' ? 132 : 150) }}
        >
          <WhenField
            control={control}
            name={names[end]}
            mode={mode}
            onPick={(value) => onPick?.(end, value)}
            label={t(`diary.range.${mode}.${end}`)}
          />
        </View>
      ))}
    </Row>
  );
}

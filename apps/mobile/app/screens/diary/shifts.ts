import { problem } from '@dlt/domain/contract/problems';
import type { WeeklyWindow } from '@dlt/domain/openTime';
import { z } from 'zod';
import { asPicked, pickedHours } from './RangeFields';

/** The same hours on several weekdays, which is how people think of their week. */
const shift = z.object({
  weekdays: z
    .array(z.int())
    .refine(
      (weekdays) => weekdays.length > 0,
      problem({ en: 'Choose at least one day.', es: 'Elige al menos un día.' }),
    ),
  hours: pickedHours,
});
type Shift = z.output<typeof shift>;

export const shiftsForm = z.object({ shifts: z.array(shift) });
export type ShiftsForm = z.output<typeof shiftsForm>;

export const MAX_SHIFTS = 10;

export const USUAL_SHIFT: Shift = {
  weekdays: [1, 2, 3, 4, 5],
  hours: { from: '09:00', to: '17:00' },
};

export function shiftsOf(windows: WeeklyWindow[]): Shift[] {
  const shifts = new Map<string, Shift>();
  for (const { weekday, from, to } of windows) {
    const [key, hours] = [from + to, { from, to: asPicked(to) }];
    shifts.set(key, { hours, weekdays: [...(shifts.get(key)?.weekdays ?? []), weekday] });
  }
  return [...shifts.values()];
}

export function hoursOf(shifts: Shift[]): WeeklyWindow[] {
  return shifts.flatMap(({ weekdays, hours }) =>
    weekdays.map((weekday) => ({ weekday, ...hours })),
  );
}

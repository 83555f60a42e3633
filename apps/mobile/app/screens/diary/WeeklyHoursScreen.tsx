import { addDays, mondayOf, WEEKDAYS } from '@dlt/domain/calendar';
import { WEEKS_AHEAD, type WeeklyWindow } from '@dlt/domain/openTime';
import type { ReactNode } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, GlyphButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { OnceLoaded } from '@/components/OnceLoaded';
import { Heading, Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useGetWeeklyHoursQuery, useSetWeeklyHoursMutation } from '@/store/diary';
import { RangeFields } from './RangeFields';
import { SavingScreen } from './SavingScreen';
import { hoursOf, MAX_SHIFTS, shiftsForm, shiftsOf, USUAL_SHIFT, type ShiftsForm } from './shifts';

export function WeeklyHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('diary.weeklyHours.title');
  return (
    <OnceLoaded title={title} query={useGetWeeklyHoursQuery()}>
      {({ hours }) => <HoursForm title={title} hours={hours} />}
    </OnceLoaded>
  );
}

function HoursForm({ title, hours }: { title: string; hours: WeeklyWindow[] }): ReactNode {
  const { t } = useTranslation();
  const [setWeeklyHours] = useSetWeeklyHoursMutation();
  const form = useValidatedForm(shiftsForm, {
    shifts: hours.length > 0 ? shiftsOf(hours) : [USUAL_SHIFT],
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'shifts' });

  return (
    <SavingScreen
      title={title}
      form={form}
      onSave={({ shifts }) => setWeeklyHours({ body: { hours: hoursOf(shifts) } }).unwrap()}
    >
      <Text tone="muted">{t('diary.weeklyHours.intro', { weeks: WEEKS_AHEAD })}</Text>
      {fields.map(({ id }, index) => {
        const name = t('diary.weeklyHours.shift', { number: index + 1 });
        return (
          <Card key={id} role="group" aria-label={name} style={{ gap: 16 }}>
            <Row style={{ marginVertical: -8 }}>
              <Heading size="body" grow>
                {name}
              </Heading>
              <GlyphButton
                icon="trash-outline"
                label={t('common.remove')}
                onPress={() => remove(index)}
              />
            </Row>
            <WeekdaysField control={control} index={index} />
            <RangeFields
              control={control}
              mode="time"
              from={`shifts.${index}.hours.from`}
              to={`shifts.${index}.hours.to`}
            />
          </Card>
        );
      })}
      {fields.length === 0 && <Text>{t('diary.weeklyHours.none')}</Text>}
      {fields.length < MAX_SHIFTS && (
        <Button
          variant="outlined"
          icon="add-outline"
          label={t('diary.weeklyHours.addShift')}
          onPress={() => append({ ...USUAL_SHIFT, weekdays: [] })}
        />
      )}
    </SavingScreen>
  );
}

function WeekdaysField({
  control,
  index,
}: {
  control: Control<ShiftsForm, unknown, ShiftsForm>;
  index: number;
}): ReactNode {
  const formats = useFormats();
  const monday = mondayOf(useToday());
  const { field, fieldState } = useController({ control, name: `shifts.${index}.weekdays` });
  const isChosen = (weekday: number): boolean => field.value.includes(weekday);
  const nameOf = (weekday: number, length: 'short' | 'long'): string =>
    formats.date(addDays(monday, weekday - 1), { weekday: length });

  return (
    <>
      <Row wrap gap={3}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={isChosen(weekday)}
            aria-label={nameOf(weekday, 'long')}
            label={nameOf(weekday, 'short')}
            selected={isChosen(weekday)}
            style={{ paddingHorizontal: 4 }}
            onPress={() =>
              field.onChange(WEEKDAYS.filter((day) => isChosen(day) !== (day === weekday)))
            }
          />
        ))}
      </Row>
      {fieldState.error && (
        <Text role="alert" size="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}

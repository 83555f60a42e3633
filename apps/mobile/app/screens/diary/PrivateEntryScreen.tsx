import { wallClockAt, type LocalDate } from '@dlt/domain/calendar';
import { privateEntryForm, weeksRunning, type RunStop } from '@dlt/domain/contract/availability';
import { localDate } from '@dlt/domain/contract/values';
import { minuteOf, spanOn, timeOfDayAt } from '@dlt/domain/openTime';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Empty } from '@/components/Empty';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { PlaceField } from '@/components/Form/PlaceField';
import { TextField } from '@/components/Form/TextField';
import { WhenField } from '@/components/Form/WhenField';
import { OnceLoaded } from '@/components/OnceLoaded';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useGoBack } from '@/hooks/useGoBack';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  asSent,
  useAddPrivateEntryMutation,
  useRemovePrivateEntryMutation,
  useReplacePrivateEntryMutation,
} from '@/store/diary';
import { useGetRunQuery } from '@/store/run';
import { endWhenMoved, pickedHours, RangeFields } from './RangeFields';
import { SavingScreen } from './SavingScreen';

const WEEKS_OFFERED = [1, 2, 4, 8, 12, 26];
const AN_HOUR = { from: '09:00', to: '10:00' };

const { title, place } = privateEntryForm.shape;
const entryForm = z.object({
  title,
  place,
  date: localDate,
  hours: pickedHours,
  weeks: weeksRunning,
});

export function PrivateEntryScreen({
  route,
}: StaticScreenProps<{ date: string; entryId?: string }>): ReactNode {
  const { date, entryId } = route.params;
  return entryId ? <SavedEntry date={date} id={entryId} /> : <EntryForm date={date} />;
}

function SavedEntry({ date, id }: { date: LocalDate; id: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <OnceLoaded title={t('diary.entry.title')} query={useGetRunQuery({ query: { date } })}>
      {({ items }) => {
        const entry = items.find((stop) => stop.id === id);
        return entry ? (
          <EntryForm date={date} entry={entry} />
        ) : (
          <Screen title={t('diary.entry.title')}>
            <Empty icon="lock-closed-outline" message={t('diary.entry.gone')} />
          </Screen>
        );
      }}
    </OnceLoaded>
  );
}

function EntryForm({ date, entry }: { date: LocalDate; entry?: RunStop }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useRegion();
  const [add] = useAddPrivateEntryMutation();
  const [replace] = useReplacePrivateEntryMutation();
  const timeOf = (instant: string): string =>
    timeOfDayAt(wallClockAt(new Date(instant), timeZone).minuteOfDay);
  const firstHours = entry ? { from: timeOf(entry.start), to: timeOf(entry.end) } : AN_HOUR;
  const form = useValidatedForm(entryForm, {
    date,
    weeks: 1,
    title: entry?.title ?? '',
    place: entry?.place ?? null,
    hours: firstHours,
  });
  const { control } = form;
  const [chosenPlace, weeks] = useWatch({ control, name: ['place', 'weeks'] });
  const [endIsChosen, setEndIsChosen] = useState(false);

  function keepLength(end: 'from' | 'to', time: string): void {
    if (end === 'to') setEndIsChosen(true);
    else if (time && !endIsChosen) form.setValue('hours.to', endWhenMoved(firstHours, time));
  }

  function save({ date: day, hours, ...details }: z.output<typeof entryForm>): Promise<unknown> {
    const span = spanOn(day, minuteOf(hours.from), minuteOf(hours.to), timeZone);
    const body = { ...details, ...asSent(span) };
    return (entry ? replace({ params: { id: entry.id }, body }) : add({ body })).unwrap();
  }

  return (
    <SavingScreen title={t('diary.entry.title')} form={form} onSave={save}>
      <Text tone="muted">{t('diary.entry.intro')}</Text>
      <TextField control={control} name="title" label={t('diary.entry.name')} />
      <WhenField control={control} name="date" mode="date" label={t('diary.entry.date')} />
      <RangeFields
        control={control}
        mode="time"
        from="hours.from"
        to="hours.to"
        onPick={keepLength}
      />
      {!entry && (
        <ChoiceField
          control={control}
          name="weeks"
          label={t('diary.entry.repeat')}
          hint={weeks === 1 ? undefined : t('diary.entry.repeatHint')}
          options={WEEKS_OFFERED.map((count) => ({
            value: count,
            label: t('diary.entry.weeks', { count }),
          }))}
        />
      )}
      <PlaceField
        control={control}
        name="place"
        label={t('diary.entry.place')}
        hint={t('diary.entry.placeHint')}
      />
      {chosenPlace && (
        <Button
          variant="quiet"
          label={t('diary.entry.clearPlace')}
          onPress={() => form.setValue('place', null, { shouldDirty: true })}
        />
      )}
      {entry && <RemoveEntry id={entry.id} />}
    </SavingScreen>
  );
}

function RemoveEntry({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [remove] = useRemovePrivateEntryMutation();
  const [asking, setAsking] = useState(false);
  const [onwards, setOnwards] = useState(false);
  return (
    <>
      <Button
        online
        variant="quietDanger"
        label={t('diary.entry.remove')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title={t('diary.entry.removeTitle')}
        message={t('diary.entry.removeHelp')}
        confirmLabel={t('common.remove')}
        onConfirm={() =>
          remove({ params: { id }, query: { extent: onwards ? 'onwards' : 'once' } })
            .unwrap()
            .then(goBack)
        }
      >
        <SwitchRow title={t('diary.entry.removeRepeats')} value={onwards} onChange={setOnwards} />
      </ConfirmSheet>
    </>
  );
}

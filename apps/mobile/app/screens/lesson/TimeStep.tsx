import { dateAt, instantAt } from '@dlt/domain/calendar';
import type { LessonStart } from '@dlt/domain/contract/instructors';
import { LESSON_DURATIONS } from '@dlt/domain/contract/lessons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Empty } from '@/components/Empty';
import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Pill } from '@/components/Pill';
import { Heading, Text } from '@/components/Text';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { DayStrip } from './DayStrip';
import { PickupBox } from './PickupBox';
import { StartGrid } from './StartGrid';
import type { Booking } from './useBooking';

const PARTS_OF_DAY = [
  { name: 'morning', fromHour: 0, toHour: 12 },
  { name: 'afternoon', fromHour: 12, toHour: 18 },
  { name: 'evening', fromHour: 18, toHour: 24 },
] as const;

export function TimeStep({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timeZone } = useRegion();
  const { day, durationMin, starts, choose, instructor } = booking;
  const open = starts.currentData?.items ?? [];

  function startsBetween(date: string, fromHour: number, toHour: number): LessonStart[] {
    const from = instantAt(date, fromHour * 60, timeZone).toISOString();
    const to = instantAt(date, toHour * 60, timeZone).toISOString();
    return open.filter(({ start }) => start >= from && start < to);
  }

  const parts = PARTS_OF_DAY.map(({ name, fromHour, toHour }) => ({
    name,
    starts: startsBetween(day, fromHour, toHour),
  })).filter((part) => part.starts.length > 0);
  const nextFree = startsBetween(day, 24, 24 * 8)[0]?.start ?? instructor.nextStart;
  const nextFreeDay = nextFree && dateAt(new Date(nextFree), timeZone);

  return (
    <>
      <Pill
        label={t('booking.duration')}
        options={LESSON_DURATIONS.map((count) => ({
          value: count,
          label: t('common.minutes', { count }),
        }))}
        value={durationMin}
        onChange={(chosen) => choose({ durationMin: chosen })}
      />
      <DayStrip
        day={day}
        isFree={(date) => startsBetween(date, 0, 24).length > 0}
        onChange={(date) => choose({ day: date })}
      />

      <Loaded query={starts} rows={4} rowHeight={52}>
        {({ covered }) =>
          !covered ? (
            <PickupBox booking={booking} error={t('booking.notCovered')} />
          ) : parts.length === 0 ? (
            <Empty icon="calendar-clear-outline" message={t('booking.dayFull')}>
              {nextFreeDay && nextFreeDay > day ? (
                <Button
                  variant="outlined"
                  label={t('booking.goTo', { day: formats.day(nextFree) })}
                  onPress={() => choose({ day: nextFreeDay })}
                />
              ) : null}
            </Empty>
          ) : (
            parts.map((part) => (
              <Column key={part.name} gap={8}>
                <Heading size="body">{t(`booking.partOfDay.${part.name}`)}</Heading>
                <StartGrid
                  label={t(`booking.partOfDay.${part.name}`)}
                  starts={part.starts}
                  chosen={booking.start}
                  onChoose={(start) => choose({ start })}
                />
              </Column>
            ))
          )
        }
      </Loaded>
      {parts.some((part) => part.starts.some(({ nearby }) => nearby)) && (
        <Text size="small" tone="muted">
          {t('booking.nearbyMeans')}
        </Text>
      )}
    </>
  );
}

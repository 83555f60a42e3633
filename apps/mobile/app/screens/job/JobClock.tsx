import type { Trip } from '@dlt/domain/contract/trips';
import { lessonEnd } from '@dlt/domain/jobTimes';
import { between, MINUTE, SECOND } from '@dlt/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';

function stopwatch(milliseconds: number): string {
  const seconds = Math.floor((milliseconds % MINUTE) / SECOND);
  return `${Math.floor(milliseconds / MINUTE)}:${String(seconds).padStart(2, '0')}`;
}

/** The time that matters at this step: when the lesson is, how long the wait has been, what is left. */
export function JobClock({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime, time } = useFormats();
  const now = useNow(SECOND);

  function reading(): string | null {
    if (trip.status === 'arrived' && trip.arrivedAt) {
      const waited = Math.max(0, between(new Date(trip.arrivedAt), now));
      return t('job.waiting', { time: stopwatch(waited) });
    }
    if (trip.kind === 'ride') return null;
    if (!trip.startedAt) return `${dayAndTime(trip.start)}–${time(lessonEnd(trip))}`;
    const count = Math.round(between(now, lessonEnd({ ...trip, start: trip.startedAt })) / MINUTE);
    return count > 0 ? t('job.timeLeft', { count }) : t('job.timeUp');
  }

  return (
    <Text size="small" weight="medium">
      {reading()}
    </Text>
  );
}

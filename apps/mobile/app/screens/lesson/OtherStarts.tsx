import { dateAt } from '@dlt/domain/calendar';
import { lessonEnd } from '@dlt/domain/jobTimes';
import { nearestStarts } from '@dlt/domain/rebooking';
import { overlaps, spanOf, type Span } from '@dlt/domain/spans';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/Loaded';
import { useRegion } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useUpcomingTrips } from '@/hooks/useUpcomingTrips';
import type { DetailsProps } from './DetailsStep';
import { StartGrid } from './StartGrid';

const OFFERED = 4;

const timeOf = (lesson: { start: string; durationMin: number }): Span =>
  spanOf(lesson.start, lessonEnd(lesson));

/** Says why the chosen start cannot be had, and offers the nearest that can. */
export function OtherStarts({ booking, onChangeTime }: DetailsProps): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { timeZone } = useRegion();
  const navigation = useNavigation();
  const upcoming = useUpcomingTrips('customer').currentData ?? [];
  const { start: wanted, durationMin, starts, failure, placesChanged, choose } = booking;
  if (!wanted) return null;

  const own = upcoming
    .filter((trip) => trip.kind === 'lesson')
    .find(
      (other) =>
        other.id !== booking.lesson?.id &&
        overlaps(timeOf(other), timeOf({ start: wanted, durationMin })),
    );
  if (own) {
    return (
      <Callout signal="accent" message={t('booking.alreadyYours', { time: dayAndTime(own.start) })}>
        <Button
          variant="outlined"
          label={t('booking.seeIt')}
          onPress={() => navigation.navigate('Trip', { tripId: own.id })}
        />
        <Button variant="outlined" label={t('booking.allTimes')} onPress={onChangeTime} />
      </Callout>
    );
  }

  const why =
    failure?.message ??
    t(placesChanged ? 'booking.unreachable' : 'booking.notFree', { time: dayAndTime(wanted) });
  return (
    <Loaded query={starts} rows={1}>
      {({ covered, items }) => {
        if (!covered) return <Callout signal="warning" message={t('booking.notCovered')} />;
        const nearest = nearestStarts(items, wanted, OFFERED);
        return (
          <Callout
            signal="warning"
            title={why}
            message={t(nearest.length > 0 ? 'booking.nearest' : 'booking.noneNear')}
          >
            {nearest.length > 0 && (
              <StartGrid
                withDay
                label={t('booking.nearest')}
                starts={nearest}
                onChoose={(start) =>
                  choose({ start, day: dateAt(new Date(start), timeZone), placesChanged: false })
                }
              />
            )}
            <Button variant="outlined" label={t('booking.allTimes')} onPress={onChangeTime} />
          </Callout>
        );
      }}
    </Loaded>
  );
}

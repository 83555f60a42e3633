import type { Lesson, Trip } from '@dlt/domain/contract/trips';
import { FREE_CHANGE_HOURS, isInTimeToChange, mayMove } from '@dlt/domain/lifecycle';
import { ACTIVE, UNFINISHED } from '@dlt/domain/statuses';
import { SECOND } from '@dlt/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerRequest } from '@/components/AnswerRequest';
import { BookAgain } from '@/components/BookAgain';
import { Button } from '@/components/Button';
import { CancelTripSheet } from '@/components/CancelTripSheet';
import { Column } from '@/components/Layout';
import { RecordCash } from '@/components/RecordCash';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { cashDueOf, quoteOf } from '@/utils/trips';
import type { Purpose } from '../lesson/useBooking';

export function TripActions({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [cancelling, setCancelling] = useState(false);
  const { id: tripId, side, status } = trip;
  if (trip.kind === 'lesson' && side === 'provider' && status === 'requested')
    return <AnswerRequest lesson={trip} />;

  const hasLiveScreen = (side === 'customer' ? ACTIVE : UNFINISHED).includes(status);
  return (
    <Column gap={8}>
      {hasLiveScreen && (
        <Button
          label={t(`trips.follow.${side}`)}
          onPress={() => navigate(side === 'customer' ? 'Tracking' : 'Job', { tripId })}
        />
      )}
      {trip.kind === 'lesson' && side === 'customer' && <LearnerActions {...trip} />}
      <BookAgain trip={trip} />
      {side === 'provider' && status === 'completed' && (
        <RecordCash
          correctable
          entry={{
            tripId,
            quote: quoteOf(trip),
            cashDue: cashDueOf(trip),
            cashReceived: trip.cashReceived,
          }}
        />
      )}
      {mayMove(trip, 'cancelled', side) && (
        <Button
          online
          variant="quietDanger"
          label={t(`job.cancel.${trip.kind}.confirm`)}
          onPress={() => setCancelling(true)}
        />
      )}
      <CancelTripSheet trip={trip} open={cancelling} onClose={() => setCancelling(false)} />
    </Column>
  );
}

function LearnerActions({ id: lessonId, instructorId, status, start }: Lesson): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const inTime = isInTimeToChange(start, useNow(10 * SECOND));
  if (!instructorId || ACTIVE.includes(status) || !UNFINISHED.includes(status)) return null;

  const open = (purpose: Purpose): void =>
    navigate('BookLesson', { instructorId, lessonId, purpose });

  return (
    <>
      <Button
        online
        variant="outlined"
        label={t('trips.move')}
        disabled={!inTime}
        onPress={() => open('move')}
      />
      {!inTime && (
        <Text centred size="small" tone="muted">
          {t('trips.tooLateToMove', { count: FREE_CHANGE_HOURS })}
        </Text>
      )}
      <Button
        online
        variant="outlined"
        label={t('trips.changePickup')}
        onPress={() => open('places')}
      />
    </>
  );
}

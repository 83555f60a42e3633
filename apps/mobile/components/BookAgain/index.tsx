import type { Trip } from '@dlt/domain/contract/trips';
import { UNFINISHED } from '@dlt/domain/statuses';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';

/** Offers a learner the same lesson a week on, once this one is over. */
export function BookAgain({
  trip,
  variant,
}: { trip: Trip } & Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (trip.kind !== 'lesson') return null;

  const { id: lessonId, instructorId, side, status } = trip;
  if (side !== 'customer' || !instructorId || UNFINISHED.includes(status)) return null;
  return (
    <Button
      online
      variant={variant}
      label={t('trips.bookAgain')}
      onPress={() => navigate('BookLesson', { instructorId, lessonId, purpose: 'again' })}
    />
  );
}

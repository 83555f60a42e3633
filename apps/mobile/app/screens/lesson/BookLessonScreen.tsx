import { localDate } from '@dlt/domain/contract/values';
import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useGetInstructorQuery } from '@/store/lessons';
import { useGetTripQuery } from '@/store/trips';
import { BookingSteps } from './BookingSteps';
import type { Purpose } from './useBooking';
import { useLessonPickup } from './useLessonPickup';

/** `lessonId` is the lesson that is being changed or repeated, and `day` the one to show first. */
type Params = { instructorId: string; purpose?: Purpose; lessonId?: string; day?: string };

export function BookLessonScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const { instructorId, lessonId, purpose = 'new' } = route.params;
  const { area } = useLessonPickup();
  const instructor = useGetInstructorQuery({
    params: { id: instructorId },
    query: lessonId ? {} : { ...area },
  });
  const earlier = useGetTripQuery(lessonId ? { params: { id: lessonId } } : skipToken);
  const lesson = earlier.data?.kind === 'lesson' ? earlier.data : undefined;

  if (instructor.data && (lesson || !lessonId)) {
    return (
      <BookingSteps
        instructor={instructor.data}
        purpose={purpose}
        lesson={lesson}
        firstDay={localDate.safeParse(route.params.day).data}
      />
    );
  }
  return (
    <Screen title={t(`booking.title.${purpose}`)}>
      <Loaded<unknown> query={instructor.data ? earlier : instructor}>{() => null}</Loaded>
    </Screen>
  );
}

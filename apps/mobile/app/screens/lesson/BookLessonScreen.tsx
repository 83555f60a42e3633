import { localDate } from '@dlt/domain/contract/values';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useGetInstructorQuery } from '@/store/lessons';
import { useGetTripQuery } from '@/store/trips';
import { failureOf, isFinal } from '@/utils/failure';
import { BookingSteps } from './BookingSteps';
import type { Purpose } from './useBooking';
import { useLessonPickup } from './useLessonPickup';

/** `lessonId` is the lesson that is being changed or repeated, and `day` the one to show first. */
type Params = { instructorId: string; purpose?: Purpose; lessonId?: string; day?: string };

export function BookLessonScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
  const isUnlisted = instructor.error !== undefined && isFinal(failureOf(instructor.error));
  return (
    <Screen
      title={t(`booking.title.${purpose}`)}
      footer={
        isUnlisted && (
          <Button
            label={t('booking.otherInstructors')}
            onPress={() => navigation.dispatch(StackActions.popTo('Instructors'))}
          />
        )
      }
    >
      <Loaded<unknown> query={instructor.data ? earlier : instructor}>{() => null}</Loaded>
    </Screen>
  );
}

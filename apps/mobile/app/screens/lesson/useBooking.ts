import { addDays, dateAt, mondayOf, sundayOf, type LocalDate } from '@dlt/domain/calendar';
import type { Reply } from '@dlt/domain/contract';
import type { Instructor, LessonStart } from '@dlt/domain/contract/instructors';
import type { LessonDuration } from '@dlt/domain/contract/lessons';
import type { Lesson } from '@dlt/domain/contract/trips';
import type { Place } from '@dlt/domain/contract/values';
import { sameTimeNextWeek } from '@dlt/domain/rebooking';
import { blurred } from '@dlt/domain/travel';
import { shallowEqual } from 'react-redux';
import type { Query } from '@/components/Loaded';
import { serverNow } from '@/config/serverClock';
import { useRegion } from '@/hooks/useAccount';
import { useScreenState } from '@/hooks/useScreenState';
import {
  useBookLessonMutation,
  useChangeLessonMutation,
  useListStartsQuery,
} from '@/store/lessons';
import { failureOf, isFinal, type Failure } from '@/utils/failure';
import { useLessonPickup } from './useLessonPickup';

export type Purpose = 'new' | 'again' | 'move' | 'places';

export const startsWithTime = (purpose: Purpose): boolean =>
  purpose === 'new' || purpose === 'move';

export interface BookingSubject {
  instructor: Instructor;
  purpose: Purpose;
  lesson?: Lesson;
  firstDay?: LocalDate;
}

interface Choices {
  step: 'time' | 'details';
  day: LocalDate;
  durationMin: LessonDuration;
  start?: string;
  pickup?: Place;
  dropOff: Place | null;
  note: string;
  /** A note that the learner typed stays. One that came with a place goes with it. */
  noteTyped?: boolean;
  /** Whether a place was chosen after the start, and so may be why the start no longer works. */
  placesChanged?: boolean;
}

type Quote = Pick<LessonStart, 'start' | 'priceCash'>;

export interface Booking extends BookingSubject, Choices {
  choose: (choices: Partial<Choices>) => void;
  /** The chosen day's week, and a day on each side. */
  starts: Query<Reply<'listStarts'>>;
  /** The chosen start with its price, as long as it can be had. */
  quote?: Quote;
  /** A booked lesson gets another time, which the instructor must accept. */
  moves: boolean;
  /** A booked lesson is still just as it was, so there is nothing to send. */
  unchanged: boolean;
  confirm: () => void;
  sending: boolean;
  sent: boolean;
  failure?: Failure;
}

/** Everything the learner has chosen, for a new lesson or a change to one. No failure loses any of it. */
export function useBooking(subject: BookingSubject): Booking {
  const { instructor, purpose, lesson } = subject;
  const { timeZone } = useRegion();
  const usual = useLessonPickup();
  const changing = purpose === 'again' ? undefined : lesson;
  const [bookLesson, booked] = useBookLessonMutation();
  const [changeLesson, changed] = useChangeLessonMutation();
  const attempt = changing ? changed : booked;
  const failure = attempt.error && failureOf(attempt.error);

  const [chosen, setChosen] = useScreenState<Partial<Choices> & Pick<Choices, 'day'>>(
    'booking',
    [purpose, instructor.id, lesson?.id].join(),
    () => {
      const start =
        changing?.start ??
        (lesson && sameTimeNextWeek(new Date(lesson.start), serverNow(), timeZone).toISOString());
      return {
        start,
        day:
          subject.firstDay ??
          dateAt(new Date(start ?? instructor.nextStart ?? serverNow()), timeZone),
      };
    },
  );
  const choices: Choices = {
    step: startsWithTime(purpose) ? 'time' : 'details',
    durationMin: (lesson?.durationMin ?? 60) as LessonDuration,
    pickup: lesson?.pickup ?? usual.place,
    dropOff: lesson?.dropOff ?? null,
    note: (lesson ?? usual).note ?? '',
    noteTyped: Boolean(lesson?.note),
    ...chosen,
  };
  const { day, durationMin, start, pickup, dropOff, note } = choices;

  const end = dropOff ? blurred(dropOff) : undefined;
  const starts = useListStartsQuery({
    params: { id: instructor.id },
    query: {
      from: addDays(mondayOf(day), -1),
      to: addDays(sundayOf(day), 1),
      durationMin,
      ...(pickup && blurred(pickup)),
      dropOffLat: end?.lat,
      dropOffLon: end?.lon,
      moving: changing?.id,
    },
  });

  const keepsItsTime =
    changing !== undefined && changing.start === start && changing.durationMin === durationMin;

  function currentQuote(): Quote | undefined {
    if (keepsItsTime) return failure?.code === 'unreachable' ? undefined : changing;
    // An unanswered request may have taken the start itself. Sending the same again finds out.
    const sentPrice = attempt.originalArgs?.body.expectedPrice;
    if (failure && !isFinal(failure) && start && sentPrice !== undefined)
      return { start, priceCash: sentPrice };
    return starts.currentData?.items.find((open) => open.start === start);
  }
  const quote = currentQuote();

  return {
    ...subject,
    ...choices,
    starts,
    quote,
    failure,
    moves: changing !== undefined && !keepsItsTime,
    unchanged:
      keepsItsTime &&
      shallowEqual(pickup, changing.pickup) &&
      shallowEqual(dropOff, changing.dropOff) &&
      note === (changing.note ?? ''),
    sending: attempt.isLoading,
    sent: attempt.isSuccess,
    choose(more) {
      if (failure) attempt.reset();
      setChosen((earlier) => ({ ...earlier, ...more }));
    },
    async confirm() {
      if (!quote || !pickup) return;
      const body = {
        start: quote.start,
        expectedPrice: quote.priceCash,
        durationMin,
        pickup,
        dropOff,
        note,
      };
      const { error } = await (changing
        ? changeLesson({ params: { id: changing.id }, body })
        : bookLesson({ body: { ...body, instructorId: instructor.id } }));
      if (!error) usual.choose(undefined);
    },
  };
}

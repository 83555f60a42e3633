import type { Place } from '@dlt/domain/contract/values';
import type { Formats } from '@dlt/domain/formats';
import { lessonEnd } from '@dlt/domain/jobTimes';
import type { Language } from '@dlt/domain/language';
import { HOUR, SECOND } from '@dlt/domain/time';
import ical, { ICalEventClass, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { EntryRow } from '../../../db/schema/availability';
import type { LessonView } from '../../trips/view';

interface Reader {
  now: Date;
  language: Language;
  formats: Formats;
}

const WORDS = {
  en: {
    calendar: 'Driving lessons',
    lesson: 'Driving lesson',
    requested: 'Requested lesson',
    cash: 'Cash',
  },
  es: {
    calendar: 'Clases de conducir',
    lesson: 'Clase de conducir',
    requested: 'Clase solicitada',
    cash: 'Efectivo',
  },
} satisfies Record<Language, object>;

const addressOf = (place: Place | null): string | null => place?.address || place?.label || null;

// A feed ends up with a calendar service, so phone numbers, notes and coordinates stay out of it.
function lessonEvent(lesson: LessonView, { language, formats }: Reader): ICalEventData {
  const words = WORDS[language];
  const isRequest = lesson.status === 'requested';
  const other = lesson.side === 'customer' ? lesson.provider : lesson.customer;
  return {
    id: lesson.id,
    start: lesson.start,
    end: lessonEnd(lesson),
    status: isRequest ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
    summary: [isRequest ? words.requested : words.lesson, other?.name].filter(Boolean).join(': '),
    description: `${words.cash}: ${formats.money(lesson.priceCash)}`,
    location: addressOf(lesson.pickup),
  };
}

function entryEvent({ id, startsAt, endsAt, title, place }: EntryRow): ICalEventData {
  return { id, start: startsAt, end: endsAt, summary: title, location: addressOf(place) };
}

export function calendarOf(lessons: LessonView[], entries: EntryRow[], reader: Reader): string {
  const events = [
    ...lessons.map((lesson) => lessonEvent(lesson, reader)),
    ...entries.map(entryEvent),
  ];
  return ical({
    name: WORDS[reader.language].calendar,
    prodId: { company: 'Driving Lessons Taxi', product: 'Lessons', language: reader.language },
    ttl: HOUR / SECOND,
    events: events.map((event) => ({ ...event, stamp: reader.now, class: ICalEventClass.PRIVATE })),
  }).toString();
}

import type { Localized } from '@dlt/domain/language';
import type { LocalFormats } from '../../region/formats';
import type { Notice } from '../notifications/notify';
import type { LessonView } from '../trips/view';

export type LessonNews = 'requested' | 'moved' | 'changed';

/** What the instructor is told of a learner's booking or change. */
export function lessonNotice(
  news: LessonNews,
  lesson: LessonView,
  { en, es }: LocalFormats,
): Notice {
  const { id, customerId, start, durationMin, expiresAt } = lesson;
  const name = lesson.customer?.name ?? '';
  const pickup = lesson.pickup?.address || lesson.pickup?.label;
  const answerBy = expiresAt ?? start;

  const wordings: Record<LessonNews, { title: Localized; body: Localized }> = {
    requested: {
      title: { en: 'New lesson request', es: 'Nueva solicitud de clase' },
      body: {
        en: `${name} asks for ${durationMin} min on ${en.dayAndTime(start)}. Answer by ${en.dayAndTime(answerBy)}.`,
        es: `${name} pide ${durationMin} min el ${es.dayAndTime(start)}. Responde antes del ${es.dayAndTime(answerBy)}.`,
      },
    },
    moved: {
      title: { en: 'Lesson moved: accept it again', es: 'Clase cambiada: acéptala de nuevo' },
      body: {
        en: `${name} now asks for ${durationMin} min on ${en.dayAndTime(start)}. Answer by ${en.dayAndTime(answerBy)}.`,
        es: `${name} pide ahora ${durationMin} min el ${es.dayAndTime(start)}. Responde antes del ${es.dayAndTime(answerBy)}.`,
      },
    },
    changed: {
      title: { en: 'Pickup details changed', es: 'Datos de recogida cambiados' },
      body: {
        en: `${name} changed the pickup, drop-off or note for ${en.dayAndTime(start)}. Pickup: ${pickup}.`,
        es: `${name} ha cambiado la recogida, el destino o la nota del ${es.dayAndTime(start)}. Recogida: ${pickup}.`,
      },
    },
  };
  return {
    ...wordings[news],
    type: `lesson_${news}`,
    topic: 'bookings',
    tripId: id,
    aboutUserId: customerId,
    link: `/trip/${id}`,
  };
}

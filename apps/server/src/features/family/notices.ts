import type { TripKind } from '@dlt/domain/contract/trips';
import type { Localized } from '@dlt/domain/language';
import type { TripRow } from '../../db/schema/trips';
import type { Notice } from '../notifications/notify';
import type { NamedLink } from './queries';

export type TripNotice = (link: Omit<NamedLink, 'viewerName'>, trip: TripRow) => Notice;

const A_TRIP: Record<TripKind, Localized> = {
  ride: { en: 'a ride', es: 'un viaje' },
  lesson: { en: 'a lesson', es: 'una clase' },
};

// These name no place, because an inbox keeps them after sharing is paused.
const tripNotice =
  (
    type: string,
    title: Localized,
    body: (name: string, trip: Localized) => Localized,
  ): TripNotice =>
  (link, trip) => ({
    type,
    topic: 'family',
    title,
    body: body(link.ownerName, A_TRIP[trip.kind]),
    tripId: trip.id,
    aboutUserId: link.ownerId,
    link: `/family/${link.id}`,
  });

export const tripShared = tripNotice(
  'family_trip_shared',
  { en: 'A trip was shared with you', es: 'Han compartido un viaje contigo' },
  (name, trip) => ({
    en: `${name} is sharing ${trip.en} with you.`,
    es: `${name} está compartiendo ${trip.es} contigo.`,
  }),
);

export const tripStarted = tripNotice(
  'family_trip_started',
  { en: 'Trip started', es: 'Viaje iniciado' },
  (name, trip) => ({
    en: `${name} has started ${trip.en}.`,
    es: `${name} ha empezado ${trip.es}.`,
  }),
);

export const tripCompleted = tripNotice(
  'family_trip_ended',
  { en: 'Trip ended', es: 'Viaje terminado' },
  (name, trip) => ({
    en: `${name} has finished ${trip.en}.`,
    es: `${name} ha terminado ${trip.es}.`,
  }),
);

export const tripCalledOff = tripNotice(
  'family_trip_ended',
  { en: 'Trip cancelled', es: 'Viaje cancelado' },
  (name, trip) => ({
    en: `${name} had ${trip.en} that was not completed.`,
    es: `${name} tenía ${trip.es} que no se ha completado.`,
  }),
);

// It has no topic: gaining a watcher is never silent.
export const invitationAccepted = ({ viewerId, viewerName }: NamedLink): Notice => ({
  type: 'family_invitation_accepted',
  title: { en: 'Invitation accepted', es: 'Invitación aceptada' },
  body: {
    en: `${viewerName} can now see your location.`,
    es: `${viewerName} ya puede ver tu ubicación.`,
  },
  aboutUserId: viewerId,
  link: '/family',
});

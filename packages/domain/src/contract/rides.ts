import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { ride } from './trips';
import { amount, byId, id, instant, listOf, note, place, point, waiting } from './values';
import { CAR_CLASSES, CUSTOM_TYPES } from './vehicles';

const fare = z.object({
  carClass: z.enum(CAR_CLASSES),
  fareEstimate: amount,
  km: z.number(),
  minutes: z.number(),
});
export type Fare = z.output<typeof fare>;

const offer = fare.extend({
  id,
  rideId: id,
  expiresAt: instant,
  pickup: place,
  destination: place,
  /** From the driver to the pickup. */
  pickupKm: z.number(),
  customType: z.enum(CUSTOM_TYPES).nullable(),
  customRequest: z.string().nullable(),
});
export type Offer = z.input<typeof offer>;

export const rideEndpoints = {
  estimateFares: {
    method: 'POST',
    path: '/fares',
    access: 'user',
    summary: 'A fare estimate for each class',
    body: z.object({ pickup: point, destination: point }),
    reply: listOf(fare),
  },
  requestRide: {
    method: 'POST',
    path: '/rides',
    access: 'user',
    status: 201,
    summary: 'Request a ride now',
    body: z.object({
      pickup: place,
      destination: place,
      carClass: z.enum(CAR_CLASSES),
      customType: z.enum(CUSTOM_TYPES).nullish(),
      customRequest: note.nullish(),
      note: note.nullish(),
    }),
    reply: ride,
  },
  listOffers: {
    method: 'GET',
    path: '/offers',
    access: 'driver',
    summary: 'My live offer, if there is one',
    query: waiting,
    // `receiving` is false while the driver's position is too old for dispatch.
    reply: listOf(offer).extend({ cursor: z.string(), receiving: z.boolean() }),
  },
  acceptOffer: {
    method: 'POST',
    path: '/offers/:id/accept',
    access: 'driver',
    summary: 'Accept an offer',
    params: byId,
    reply: ride,
  },
  declineOffer: {
    method: 'POST',
    path: '/offers/:id/decline',
    access: 'driver',
    summary: 'Decline an offer',
    params: byId,
  },
} as const satisfies Endpoints;

import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byId, id, listOf, note, place, requiredText } from './values';

export const PICKUP_KINDS = ['home', 'school', 'custom'] as const;

export const savedPickupForm = z.object({
  kind: z.enum(PICKUP_KINDS).default('custom'),
  label: requiredText(60),
  place,
  note: note.nullish(),
  isDefault: z.boolean().default(false),
});

const savedPickup = z.object({
  id,
  userId: id,
  kind: z.enum(PICKUP_KINDS),
  label: z.string(),
  place,
  note: z.string().nullable(),
  isDefault: z.boolean(),
});
export type SavedPickup = z.output<typeof savedPickup>;

export const pickupEndpoints = {
  listPickups: {
    method: 'GET',
    path: '/me/pickups',
    access: 'user',
    summary: 'My saved pickups, the default first',
    reply: listOf(savedPickup),
  },
  addPickup: {
    method: 'POST',
    path: '/me/pickups',
    access: 'user',
    status: 201,
    summary: 'Save a pickup',
    body: savedPickupForm,
    reply: savedPickup,
  },
  replacePickup: {
    method: 'PUT',
    path: '/me/pickups/:id',
    access: 'user',
    summary: 'Change a saved pickup',
    params: byId,
    body: savedPickupForm,
    reply: savedPickup,
  },
  removePickup: {
    method: 'DELETE',
    path: '/me/pickups/:id',
    access: 'user',
    summary: 'Remove a saved pickup',
    params: byId,
  },
  listRecentPlaces: {
    method: 'GET',
    path: '/me/recent-places',
    access: 'user',
    summary: 'Where my latest trips began and ended',
    reply: listOf(place),
  },
} as const satisfies Endpoints;

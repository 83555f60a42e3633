import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { unreadCount } from './notifications';
import { tripStatus } from './trips';
import { byId, instant, point, waiting } from './values';

const IGNORE_REASONS = [
  'not_sharing',
  'null_island',
  'poor_accuracy',
  'out_of_order',
  'impossible_jump',
] as const;
export type IgnoreReason = (typeof IGNORE_REASONS)[number];

export const position = point.extend({
  heading: z.number().nullable(),
  at: instant,
  /** Since the server received it. */
  ageSeconds: z.number(),
});
export type Position = z.input<typeof position>;

const visibility = z.object({ visible: z.boolean() });

export const trackingEndpoints = {
  ping: {
    method: 'POST',
    path: '/pings',
    access: 'user',
    summary: 'Report my newest position',
    body: point.extend({
      at: instant,
      heading: z.number().nullish(),
      accuracy: z.number().nullish(),
    }),
    reply: z.object({
      accepted: z.boolean(),
      reason: z.enum(IGNORE_REASONS).optional(),
      unread: unreadCount,
    }),
  },
  getProviderLocation: {
    method: 'GET',
    path: '/trips/:id/provider-location',
    access: 'user',
    summary: 'Where the car is',
    params: byId,
    query: waiting,
    reply: z.object({
      status: tripStatus,
      position: position.nullable(),
      etaMin: z.number().nullable(),
      cursor: z.string(),
    }),
  },
  setCustomerVisible: {
    method: 'PUT',
    path: '/trips/:id/customer-visibility',
    access: 'user',
    summary: 'As the customer, let the provider see me until pickup',
    params: byId,
    body: visibility,
    reply: visibility,
  },
  getCustomerLocation: {
    method: 'GET',
    path: '/trips/:id/customer-location',
    access: 'user',
    summary: 'Where the customer is waiting, if they allow it',
    params: byId,
    query: waiting,
    reply: z.object({ status: tripStatus, position: position.nullable(), cursor: z.string() }),
  },
} as const satisfies Endpoints;

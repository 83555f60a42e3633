import { z } from 'zod';
import { LANGUAGES } from '../language';
import type { Endpoints } from './endpoint';
import { PROVIDER_KINDS } from './providers';
import { id, instant, phoneNumber, requiredText } from './values';

export const profileForm = z.object({ name: requiredText(100), phone: phoneNumber });

const user = z.object({
  id,
  authId: z.string(),
  name: z.string(),
  phone: z.string(),
  photoUrl: z.string().nullable(),
  roles: z.array(z.enum(['customer', 'instructor', 'driver'])),
  /** The kind applied for, whether or not it is verified. */
  providerKind: z.enum(PROVIDER_KINDS).nullable(),
  operator: z.boolean(),
  createdAt: instant,
  deletionRequestedAt: instant.nullable(),
});
export type User = z.input<typeof user>;

/** The switches in Settings. A muted topic still reaches the inbox, but raises no alert. */
export const NOTIFICATION_TOPICS = ['trips', 'bookings', 'reminders', 'family'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

const preferences = z.object({
  language: z.enum(LANGUAGES),
  mutedTopics: z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length),
  /** Whether the provider must enter the customer's four digits to start a trip. */
  pickupCode: z.boolean(),
});
export type Preferences = z.output<typeof preferences>;

export const accountEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'session',
    summary: 'My profile, or 404 before there is one',
    reply: user,
  },
  putMe: {
    method: 'PUT',
    path: '/me',
    access: 'session',
    summary: 'Create or change my profile',
    body: profileForm,
    reply: user,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'session',
    summary: 'Delete my account; 409 while a trip is active',
  },
  getPreferences: {
    method: 'GET',
    path: '/me/preferences',
    access: 'user',
    summary: 'My preferences',
    reply: preferences,
  },
  changePreferences: {
    method: 'PATCH',
    path: '/me/preferences',
    access: 'user',
    summary: 'Change my preferences',
    body: preferences.partial(),
    reply: preferences,
  },
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    access: 'user',
    summary: 'Everything stored about me, as one file',
    produces: 'application/json',
  },
} as const satisfies Endpoints;

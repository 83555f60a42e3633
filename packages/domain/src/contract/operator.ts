import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { credentials, PHOTOS, providerProfile, STANDINGS } from './providers';
import { id, instant, listOf, localDate, note, paging, typedText } from './values';
import { vehicle } from './vehicles';

export const DECISIONS = ['verified', 'rejected', 'withdrawn'] as const;
export type Decision = (typeof DECISIONS)[number];

const byUserId = z.object({ userId: id });

/** Each single value of some credentials. `vehicle` is the photo of the car. */
export const credentialField = z.enum([
  ...credentials.omit({ vehicle: true, photos: true }).keyof().options,
  ...vehicle.keyof().options,
  ...PHOTOS,
]);
export type CredentialField = z.output<typeof credentialField>;

const change = z.object({
  field: credentialField,
  before: z.union([z.string(), z.number()]).nullable(),
});
export type Change = z.output<typeof change>;

/** Another verified provider who holds the same number or plate. */
const duplicate = byUserId.extend({
  field: credentialField.extract(['licenceNo', 'certificateNo', 'plate']),
  name: z.string(),
});
export type Duplicate = z.output<typeof duplicate>;

export const providerFile = providerProfile.omit({ serviceArea: true }).extend({
  /** How the application differs from what was last turned down, or else last verified. */
  changes: z.array(change),
  duplicates: z.array(duplicate),
});
export type ProviderFile = z.input<typeof providerFile>;

const providerSummary = providerProfile
  .pick({ userId: true, name: true, kind: true })
  .extend({ plate: z.string(), standing: z.enum(STANDINGS), validThrough: localDate });
export type ProviderSummary = z.input<typeof providerSummary>;

export const queuedApplication = providerSummary
  .pick({ userId: true, name: true, kind: true })
  .extend({ submittedAt: instant, purpose: z.enum(['first', 'mended', 'renewal']) });
export type QueuedApplication = z.input<typeof queuedApplication>;

// Whoever has deleted their account is null here, and so is the reason that was given to them.
export const loggedDecision = z.object({
  id,
  decision: z.enum(DECISIONS),
  decidedAt: instant,
  kind: providerProfile.shape.kind,
  version: z.int(),
  providerId: id.nullable(),
  providerName: z.string().nullable(),
  operatorId: id.nullable(),
  operatorName: z.string().nullable(),
  reason: z.string().nullable(),
});
export type LoggedDecision = z.input<typeof loggedDecision>;

const reviewForm = z.object({
  decision: z.enum(DECISIONS),
  reason: note.optional(),
  version: z.int32().optional(),
});
export type ReviewForm = z.output<typeof reviewForm>;

export const MAX_SEARCH_LENGTH = 100;

const providerSearch = paging.extend({
  /** Part of a name or a plate. */
  q: typedText(MAX_SEARCH_LENGTH).optional(),
  show: z.enum(['all', 'expiring']).default('all'),
});
export type ProviderSearch = z.output<typeof providerSearch>;

export const operatorEndpoints = {
  listApplications: {
    method: 'GET',
    path: '/operator/applications',
    access: 'operator',
    summary: 'The applications that wait for review, oldest first',
    query: paging,
    reply: listOf(queuedApplication),
  },
  listProviders: {
    method: 'GET',
    path: '/operator/providers',
    access: 'operator',
    summary: 'Providers, the soonest to expire first',
    query: providerSearch,
    reply: listOf(providerSummary),
  },
  getProviderFile: {
    method: 'GET',
    path: '/operator/providers/:userId',
    access: 'operator',
    summary: "A provider's credentials and application, with changes and duplicates",
    params: byUserId,
    reply: providerFile,
  },
  reviewProvider: {
    method: 'POST',
    path: '/operator/providers/:userId/review',
    access: 'operator',
    summary: 'Verify, reject or withdraw; 409 if the application is no longer that version',
    params: byUserId,
    body: reviewForm,
    reply: providerFile,
  },
  listDecisions: {
    method: 'GET',
    path: '/operator/decisions',
    access: 'operator',
    summary: 'The decision log, newest first',
    query: paging.extend({ providerId: id.optional() }),
    reply: listOf(loggedDecision),
  },
} as const satisfies Endpoints;

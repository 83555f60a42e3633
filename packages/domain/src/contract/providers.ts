import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { problem } from './problems';
import { amount, byId, id, instant, localDate, MAX_AMOUNT, point, requiredText } from './values';
import { CAR_CLASSES, CUSTOM_TYPES, TRANSMISSIONS, vehicle } from './vehicles';

export const PROVIDER_KINDS = ['instructor', 'driver'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

const PROVIDER_STATUSES = ['pending', 'verified', 'rejected'] as const;

/** A status as people know it, which also tells of expiry and withdrawal. */
export const STANDINGS = [...PROVIDER_STATUSES, 'withdrawn', 'expiring', 'lapsed'] as const;
export type Standing = (typeof STANDINGS)[number];

export const DOCUMENTS = ['licence', 'certificate', 'insurance'] as const;
export type DocumentKind = (typeof DOCUMENTS)[number];

export const PHOTOS = ['portrait', ...DOCUMENTS, 'vehicle'] as const;
export type PhotoKind = (typeof PHOTOS)[number];

/** The longest side of a stored photo, at which a document's small print is still legible. */
export const PHOTO_SIDE_PX = 2000;

export const MAX_SEATS = 16;

/** A two-hour lesson's price must be an amount too. */
const hourlyPrice = amount.positive().max(MAX_AMOUNT / 2);
const serviceArea = point.extend({ radiusKm: z.number().positive().max(200) });
export type ServiceArea = z.output<typeof serviceArea>;

const vehicleForm = z
  .object({
    make: requiredText(40),
    model: requiredText(40),
    colour: requiredText(30),
    plate: requiredText(20),
    carClass: z.enum(CAR_CLASSES),
    customType: z.enum(CUSTOM_TYPES).nullish(),
    seats: z.int().min(1).max(MAX_SEATS),
  })
  .refine(({ carClass, customType }) => carClass !== 'custom' || customType, {
    ...problem('required'),
    path: ['customType'],
  });

export const driverApplication = z.object({
  kind: z.literal('driver'),
  licenceNo: requiredText(40),
  licenceExpires: localDate,
  insuranceExpires: localDate,
  vehicle: vehicleForm,
  photos: z.object({ portrait: id, licence: id, insurance: id, vehicle: id }),
});

export const instructorApplication = driverApplication.extend({
  kind: z.literal('instructor'),
  certificateNo: requiredText(40),
  certificateExpires: localDate,
  hourlyPrice,
  transmission: z.enum(TRANSMISSIONS),
  photos: driverApplication.shape.photos.extend({ certificate: id }),
});

export const applicationForm = z.discriminatedUnion('kind', [
  instructorApplication,
  driverApplication,
]);
export type ApplicationForm = z.output<typeof applicationForm>;

/** Everything that an operator vouches for. */
export const credentials = z.object({
  name: z.string(),
  licenceNo: z.string(),
  licenceExpires: localDate,
  certificateNo: z.string().nullable(),
  certificateExpires: localDate.nullable(),
  insuranceExpires: localDate,
  transmission: z.enum(TRANSMISSIONS).nullable(),
  vehicle,
  photos: z.record(z.enum(PHOTOS), id.nullable()),
});
export type Credentials = z.output<typeof credentials>;

/** Credentials that are not in force: they wait for a review, or were turned down. */
const application = z.object({
  status: z.enum(['pending', 'rejected', 'withdrawn']),
  reason: z.string().nullable(),
  submittedAt: instant,
  credentials,
});
export type Application = z.input<typeof application>;

export const providerTerms = z.object({
  online: z.boolean(),
  hourlyPrice,
  peakHourlyPrice: hourlyPrice.nullable(),
  breakMin: z.int().min(0).max(240),
  noticeHours: z.int().min(2).max(336),
  serviceArea: serviceArea.nullable(),
});
export type ProviderTerms = z.output<typeof providerTerms>;

export const providerProfile = providerTerms.extend({
  ...credentials.shape,
  vehicle: vehicle.extend({ id, providerId: id }),
  userId: id,
  kind: z.enum(PROVIDER_KINDS),
  status: z.enum(PROVIDER_STATUSES),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  hourlyPrice: hourlyPrice.nullable(),
  /** The last day on which every verified document is good. */
  validThrough: localDate.nullable(),
  verifiedAt: instant.nullable(),
  /** Goes up each time that the provider sends something new. */
  version: z.int(),
  application: application.nullable(),
});
export type ProviderProfile = z.input<typeof providerProfile>;

export const providerEndpoints = {
  upload: {
    method: 'POST',
    path: '/uploads',
    access: 'user',
    status: 201,
    summary: 'Upload a JPEG, PNG or WebP in the multipart field `file`',
    reply: byId,
  },
  getUpload: {
    method: 'GET',
    path: '/uploads/:id',
    access: 'session',
    params: byId,
    produces: 'image/jpeg',
    summary: 'A photo. Documents are for their owner and operators alone.',
  },
  getMyProvider: {
    method: 'GET',
    path: '/me/provider',
    access: 'user',
    summary: 'Where I stand as a provider',
    reply: providerProfile,
  },
  apply: {
    method: 'PUT',
    path: '/me/provider',
    access: 'user',
    summary: 'Apply, mend an application or renew',
    body: applicationForm,
    reply: providerProfile,
  },
  changeTerms: {
    method: 'PATCH',
    path: '/me/provider',
    access: 'provider',
    summary: 'Go online or offline, or change my prices and terms',
    body: providerTerms.partial(),
    reply: providerProfile,
  },
} as const satisfies Endpoints;

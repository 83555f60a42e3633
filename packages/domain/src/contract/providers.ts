import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { amount, byId, id, localDate, point, requiredText } from './values';
import { CAR_CLASSES, CUSTOM_TYPES, TRANSMISSIONS, vehicle } from './vehicles';

export const PROVIDER_KINDS = ['instructor', 'driver'] as const;
export type ProviderKind = (typeof PROVIDER_KINDS)[number];

export const PROVIDER_STATUSES = ['pending', 'verified', 'rejected'] as const;

const hourlyPrice = amount.positive();
const serviceArea = point.extend({ radiusKm: z.number().positive().max(200) });
export type ServiceArea = z.output<typeof serviceArea>;

export const applicationForm = z.object({
  kind: z.enum(PROVIDER_KINDS),
  licenceNo: requiredText(40),
  licenceExpires: localDate,
  insuranceExpires: localDate,
  certificateNo: requiredText(40).optional(),
  certificateExpires: localDate.optional(),
  hourlyPrice: hourlyPrice.optional(),
  transmission: z.enum(TRANSMISSIONS).optional(),
  vehicle: z.object({
    make: requiredText(40),
    model: requiredText(40),
    colour: requiredText(30),
    plate: requiredText(20),
    carClass: z.enum(CAR_CLASSES),
    customType: z.enum(CUSTOM_TYPES).nullish(),
    seats: z.int().min(1).max(16),
  }),
  photos: z.object({
    portrait: id,
    licence: id,
    insurance: id,
    vehicle: id,
    certificate: id.optional(),
  }),
});

export const providerTerms = z.object({
  online: z.boolean(),
  hourlyPrice,
  peakHourlyPrice: hourlyPrice.nullable(),
  breakMin: z.int().min(0).max(240),
  noticeHours: z.int().min(2).max(336),
  serviceArea: serviceArea.nullable(),
});

export const providerProfile = providerTerms.extend({
  userId: id,
  kind: z.enum(PROVIDER_KINDS),
  status: z.enum(PROVIDER_STATUSES),
  licenceNo: z.string(),
  certificateNo: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  hourlyPrice: hourlyPrice.nullable(),
  transmission: z.enum(TRANSMISSIONS).nullable(),
  vehicle,
  /** The last day on which every verified document is good. */
  validThrough: localDate.nullable(),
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

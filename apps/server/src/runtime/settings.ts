import { DEFAULT_FARES, type FareRates } from '@dlt/domain/fares';
import { DEFAULT_ROADS } from '@dlt/domain/roads';
import { z } from 'zod';

const rates = ({ base, perKm, perMin }: FareRates): z.ZodPrefault<z.ZodType<FareRates>> => {
  const rate = z.number().min(0);
  return z
    .strictObject({
      base: rate.default(base),
      perKm: rate.default(perKm),
      perMin: rate.default(perMin),
    })
    .prefault({});
};

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

const secureUrl = z
  .url({
    abort: true,
    protocol: /^https?$/,
    error: 'Must be a whole address, such as https://example.org.',
  })
  .refine((url) => {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' || THIS_MACHINE.includes(hostname);
  }, 'Must start with https://, unless it is on this machine.');

const publicUrl = secureUrl
  .transform((url) => new URL(url))
  .refine(
    ({ pathname }) => pathname === '/',
    'Must have no path: the server needs a host name of its own.',
  )
  .transform(({ origin }) => origin);

const issuer = z.strictObject(
  {
    url: secureUrl,
    clientId: z.string().trim().min(1),
    clientSecret: z.string().min(1).optional(),
  },
  'Give the "url" and "clientId" of your OpenID Connect issuer.',
);
export type IssuerSettings = z.output<typeof issuer>;

interface Limits {
  /** For each account. */
  requestsPerMinute: number;
  /** For each network address. */
  signedOutRequestsPerMinute: number;
  /** For each account. */
  waitingPolls: number;
}

export const limits = (usual: Limits): z.ZodPrefault<z.ZodType<Limits>> => {
  const limit = z.int().min(1);
  return z
    .strictObject({
      requestsPerMinute: limit.default(usual.requestsPerMinute),
      signedOutRequestsPerMinute: limit.default(usual.signedOutRequestsPerMinute),
      waitingPolls: limit.default(usual.waitingPolls),
    })
    .prefault({});
};

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Must be an IP address, or a range such as 10.0.0.0/8.',
);

export const settingsFile = z.strictObject({
  publicUrl: publicUrl.optional(),
  issuer: issuer.optional(),
  trustedProxies: z.array(proxy).default([]),
  limits: limits({ requestsPerMinute: 600, signedOutRequestsPerMinute: 6000, waitingPolls: 20 }),
  fares: z
    .strictObject({
      economy: rates(DEFAULT_FARES.economy),
      comfort: rates(DEFAULT_FARES.comfort),
      van: rates(DEFAULT_FARES.van),
    })
    .prefault({}),
  roadFactor: z.number().min(1).max(3).default(DEFAULT_ROADS.roadFactor),
  speedKmh: z.number().min(5).max(130).default(DEFAULT_ROADS.speedKmh),
});

export type Settings = z.output<typeof settingsFile>;

/** The real service has no sign-in of its own. */
export const serviceSettings = settingsFile.extend({ issuer });
export type ServiceSettings = z.output<typeof serviceSettings>;

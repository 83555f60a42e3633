import type { Decision } from '@dlt/domain/contract/operator';
import type {
  Application,
  Credentials,
  ProviderKind,
  ProviderProfile,
  ServiceArea,
} from '@dlt/domain/contract/providers';
import type { CarClass, CustomType, Transmission } from '@dlt/domain/contract/vehicles';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts, namingUser, ofUser } from './accounts';
import { bytes, instant, isOneOf, money, ownId } from './columns';

const arrivalOrder = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();

export const uploads = pgTable(
  'uploads',
  {
    id: ownId(),
    serial: arrivalOrder(),
    ownerId: ofUser(),
    jpeg: bytes().notNull(),
    /** Null while its owner's credentials or application include it. */
    unusedSince: instant(),
  },
  (table) => [index().on(table.ownerId), index().on(table.unusedSince)],
);

/** Text without case, spaces, dashes or accents. In some locales `upper` skips accented letters. */
export const comparable = (typed: SQLWrapper | string | null): SQL =>
  sql`upper(regexp_replace(normalize(${typed}::text, nfkd), '[\\s\\u0300-\\u036f-]', '', 'g'))`;

/** The details in force. Once verified, they change only through another review. */
export const providers = pgTable(
  'providers',
  {
    userId: ofUser().primaryKey(),
    kind: text().$type<ProviderKind>().notNull(),
    status: text().$type<ProviderProfile['status']>().notNull(),
    version: integer().notNull().default(1),
    verifiedAt: instant(),
    /** The next reminder of an expiry, or the lapse itself. */
    expiryCheckAt: instant(),

    name: text().notNull(),
    portraitId: uuid(),
    vehiclePhotoId: uuid(),
    licencePhotoId: uuid(),
    certificatePhotoId: uuid(),
    insurancePhotoId: uuid(),
    licenceNo: text().notNull(),
    certificateNo: text(),
    licenceExpires: date().notNull(),
    insuranceExpires: date().notNull(),
    certificateExpires: date(),
    validThrough: date()
      .notNull()
      .generatedAlwaysAs(sql`least(licence_expires, insurance_expires, certificate_expires)`),
    transmission: text().$type<Transmission>(),

    online: boolean().notNull().default(false),
    /** When an online driver is next checked for having gone silent. */
    silenceCheckAt: instant(),
    hourlyPrice: money(),
    peakHourlyPrice: money(),
    breakMin: integer().notNull().default(0),
    noticeHours: integer().notNull().default(2),
    serviceArea: jsonb().$type<ServiceArea>(),

    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.silenceCheckAt),
    index().on(table.expiryCheckAt),
    index().on(table.validThrough, table.userId),
    index('providers_licence_no_index').on(comparable(table.licenceNo)),
    index('providers_certificate_no_index').on(comparable(table.certificateNo)),
  ],
);

export const ofProvider = () =>
  uuid()
    .notNull()
    .references(() => providers.userId, { onDelete: 'cascade' });

export const vehicles = pgTable(
  'vehicles',
  {
    id: ownId(),
    providerId: ofProvider().unique('one_vehicle_per_provider'),
    make: text().notNull(),
    model: text().notNull(),
    colour: text().notNull(),
    plate: text().notNull(),
    carClass: text().$type<CarClass>().notNull(),
    customType: text().$type<CustomType>(),
    seats: integer().notNull(),
  },
  (table) => [index('vehicles_plate_index').on(comparable(table.plate))],
);

/** What a provider has sent and is not in force. Verifying it moves it to `providers`. */
export const applications = pgTable(
  'applications',
  {
    providerId: ofProvider().primaryKey(),
    /** Its place in the queue. */
    serial: arrivalOrder(),
    status: text().$type<Application['status']>().notNull(),
    reason: text(),
    submittedAt: instant().notNull(),
    credentials: jsonb().$type<Credentials>().notNull(),
    /** The version that an operator last turned down, which shows what has been mended. */
    turnedDown: jsonb().$type<Credentials>(),
  },
  (table) => [
    index('review_queue')
      .on(table.serial)
      .where(isOneOf(table.status, ['pending'])),
  ],
);

export const decisions = pgTable(
  'decisions',
  {
    id: ownId(),
    serial: arrivalOrder(),
    providerId: namingUser(),
    operatorId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    kind: text().$type<ProviderKind>().notNull(),
    version: integer().notNull(),
    decision: text().$type<Decision>().notNull(),
    decidedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.serial),
    index().on(table.providerId, table.serial),
    index().on(table.operatorId),
  ],
);

/** Apart from its decision because it may name the provider, and so is deleted with them. */
export const decisionReasons = pgTable(
  'decision_reasons',
  {
    decisionId: uuid()
      .primaryKey()
      .references(() => decisions.id),
    providerId: ofUser(),
    reason: text().notNull(),
  },
  (table) => [index().on(table.providerId)],
);

export type ProviderRow = typeof providers.$inferSelect;
export type ApplicationRow = typeof applications.$inferSelect;

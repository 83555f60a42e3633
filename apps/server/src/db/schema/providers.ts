import type { ProviderKind, ProviderProfile, ServiceArea } from '@dlt/domain/contract/providers';
import type { CarClass, CustomType, Transmission } from '@dlt/domain/contract/vehicles';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ofUser } from './accounts';
import { bytes, instant, money, ownId } from './columns';

export const uploads = pgTable(
  'uploads',
  { id: ownId(), ownerId: ofUser(), jpeg: bytes().notNull(), createdAt: instant().notNull() },
  (table) => [index().on(table.ownerId)],
);

/** The details in force. Once verified, they change only through another review. */
export const providers = pgTable(
  'providers',
  {
    userId: ofUser().primaryKey(),
    kind: text().$type<ProviderKind>().notNull(),
    status: text().$type<ProviderProfile['status']>().notNull(),

    name: text().notNull(),
    portraitId: uuid(),
    vehiclePhotoId: uuid(),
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
  (table) => [index().on(table.silenceCheckAt)],
);

export const ofProvider = () =>
  uuid()
    .notNull()
    .references(() => providers.userId, { onDelete: 'cascade' });

export const vehicles = pgTable('vehicles', {
  id: ownId(),
  providerId: ofProvider().unique('one_vehicle_per_provider'),
  make: text().notNull(),
  model: text().notNull(),
  colour: text().notNull(),
  plate: text().notNull(),
  carClass: text().$type<CarClass>().notNull(),
  customType: text().$type<CustomType>(),
  seats: integer().notNull(),
});

export type ProviderRow = typeof providers.$inferSelect;

import type { LocalDate } from '@dlt/domain/calendar';
import { problem } from '@dlt/domain/contract/problems';
import {
  driverApplication,
  instructorApplication,
  type ApplicationForm,
  type ProviderProfile,
} from '@dlt/domain/contract/providers';
import { localDate } from '@dlt/domain/contract/values';
import type { Formats } from '@dlt/domain/formats';
import { typedAmount } from '@dlt/domain/typedAmount';
import { validityOn } from '@dlt/domain/verification';
import type { Control, DefaultValues } from 'react-hook-form';
import { z } from 'zod';

export type TypedApplication =
  | z.input<typeof driverApplication>
  | (Omit<z.input<typeof instructorApplication>, 'hourlyPrice'> & { hourlyPrice: string });

export type Unfinished = DefaultValues<TypedApplication>;

export interface InApplication {
  control: Control<TypedApplication, unknown, ApplicationForm>;
}

const EXPIRED = problem({
  en: 'This date has passed. The document must be current.',
  es: 'Esta fecha ya ha pasado. El documento debe estar en vigor.',
});

/** The contract's rules, with the price as people type it and no date that has passed. */
export function typedApplication(
  currency: string,
  today: LocalDate,
): z.ZodType<ApplicationForm, TypedApplication> {
  const current = localDate.refine((date) => validityOn(today, date) !== 'lapsed', EXPIRED);
  const dates = { licenceExpires: current, insuranceExpires: current };
  return z.discriminatedUnion('kind', [
    driverApplication.extend(dates),
    instructorApplication.extend({
      ...dates,
      certificateExpires: current,
      hourlyPrice: typedAmount(currency),
    }),
  ]);
}

/** What a provider last sent, to mend or renew. */
export function lastSent(provider: ProviderProfile, { figure }: Formats): Unfinished {
  const { photos, ...sent } = provider.application?.credentials ?? provider;
  return {
    kind: provider.kind,
    licenceNo: sent.licenceNo,
    licenceExpires: sent.licenceExpires,
    certificateNo: sent.certificateNo ?? '',
    certificateExpires: sent.certificateExpires ?? '',
    insuranceExpires: sent.insuranceExpires,
    hourlyPrice: provider.hourlyPrice ? figure(provider.hourlyPrice) : '',
    transmission: sent.transmission ?? undefined,
    vehicle: sent.vehicle,
    photos: Object.fromEntries(Object.entries(photos).filter(([, id]) => id !== null)),
  };
}

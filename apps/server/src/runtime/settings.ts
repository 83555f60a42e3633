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

export const settingsFile = z.strictObject({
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

import type { CarClass } from './contract/vehicles';
import { roundMoney } from './money';
import type { Drive } from './roads';

export interface FareRates {
  base: number;
  perKm: number;
  perMin: number;
}

export type FareTable = Record<Exclude<CarClass, 'custom'>, FareRates>;

export const DEFAULT_FARES: FareTable = {
  economy: { base: 3, perKm: 1.2, perMin: 0.2 },
  comfort: { base: 4, perKm: 1.6, perMin: 0.25 },
  van: { base: 5, perKm: 2, perMin: 0.3 },
};

const CUSTOM_TO_COMFORT = 1.2;

export function estimateFare(
  carClass: CarClass,
  { km, minutes }: Drive,
  fares: FareTable,
  currency: string,
): number {
  const { base, perKm, perMin } = fares[carClass === 'custom' ? 'comfort' : carClass];
  const fare = base + perKm * km + perMin * minutes;
  return roundMoney(carClass === 'custom' ? fare * CUSTOM_TO_COMFORT : fare, currency);
}

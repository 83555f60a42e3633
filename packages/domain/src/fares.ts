import type { CarClass } from './contract/vehicles';
import type { Localized } from './language';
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

const LOWEST_SHARE = 0.5;
const HIGHEST_SHARE = 2;

export interface FareRange {
  min: number;
  max: number;
}

/** The final fares that a driver may enter, both ends included. */
export function fareRange(estimate: number, currency: string): FareRange {
  return {
    min: roundMoney(estimate * LOWEST_SHARE, currency),
    max: roundMoney(estimate * HIGHEST_SHARE, currency),
  };
}

export function isFareInRange(fare: number, { min, max }: FareRange): boolean {
  return fare >= min && fare <= max;
}

export function fareRangeMessage(
  { min, max }: FareRange,
  money: (amount: number) => string,
): Localized {
  return {
    en: `The fare must be between ${money(min)} and ${money(max)}.`,
    es: `La tarifa debe estar entre ${money(min)} y ${money(max)}.`,
  };
}

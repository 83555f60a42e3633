import { fareRange, isFareInRange } from '@dlt/domain/fares';
import { roundMoney } from '@dlt/domain/money';
import type { TripRow } from '../../db/schema/trips';
import { formatsOf } from '../../region/formats';
import type { Region } from '../../region/region';
import { fareOutOfRange } from './refusals';

/** The fare that a driver entered. One that is missing, or too far from the estimate, is refused. */
export function finalFare(region: Region, ride: TripRow, entered: number | undefined): number {
  const range = fareRange(ride.quote, region.currency);
  const fare = entered === undefined ? null : roundMoney(entered, region.currency);
  if (fare === null || !isFareInRange(fare, range)) throw fareOutOfRange(range, formatsOf(region));
  return fare;
}

import { bearing, straightKm, type Point } from '@dlt/domain/geo';
import { useState } from 'react';
import type { TurnedCar } from './scene';

export interface CarFix extends Point {
  heading?: number | null;
}

/** A parked car's fixes wander by this much, which must not spin it round. */
const WOBBLE_KM = 0.008;

function turnedTo(fix: CarFix, before: TurnedCar | null): TurnedCar & CarFix {
  const { lat, lon, heading } = fix;
  if (!before) return { lat, lon, heading, angle: heading ?? 0 };
  const hasMoved = straightKm(before, fix) > WOBBLE_KM;
  const turn = (heading ?? (hasMoved ? bearing(before, fix) : before.angle)) - before.angle;
  return { lat, lon, heading, angle: before.angle + turn - 360 * Math.round(turn / 360) };
}

/** The car facing its heading or, where the phone reports none, the way that it has just moved. */
export function useTurnedCar(fix: CarFix | null | undefined): TurnedCar | null {
  const [car, setCar] = useState(fix ? turnedTo(fix, null) : null);
  if (fix?.lat !== car?.lat || fix?.lon !== car?.lon || fix?.heading !== car?.heading)
    setCar(fix ? turnedTo(fix, car) : null);
  return car;
}

import type { MapClass } from '@dlt/domain/mapLayers';
import { closed } from '../geometry';
import type { Dice } from './dice';
import { RADIALS, RINGS } from './plan';
import { CENTRE, curveThrough, FULL_TURN, metresBetween, moved, type Spot } from './plane';

export const ROAD_STEP_METRES = 25;

const COUNTRY_RADII = [4200, 6200];

export interface Road {
  name: string;
  class: MapClass<'streets'>;
  line: Spot[];
}

function splitAt(line: Spot[], index: number): [Spot[], Spot[]] {
  return [line.slice(0, index + 1), line.slice(index)];
}

/** Radial roads and rings, drawn through shared junctions so that they all connect. */
export function layMainRoads(dice: Dice): Road[] {
  const radii = [...RINGS.map(({ radius }) => radius), ...COUNTRY_RADII];
  const spokes = RADIALS.map((names, index) => {
    const heading = (index / RADIALS.length) * FULL_TURN;
    const junctions = radii.map((radius) =>
      moved(CENTRE, heading + dice.between(-0.13, 0.13), radius * dice.between(0.88, 1.12)),
    );
    return { names, junctions };
  });

  const radials = spokes.flatMap(({ names, junctions }): Road[] => {
    const [, innerJunction = CENTRE] = junctions;
    const line = curveThrough(junctions, ROAD_STEP_METRES);
    const [inner, outer] = splitAt(
      line,
      line.findIndex((at) => metresBetween(at, innerJunction) === 0),
    );
    return [
      { name: names[0], class: 'secondary', line: inner },
      { name: names[1], class: 'primary', line: outer },
    ];
  });

  const rings = RINGS.flatMap(({ names, class: kind }, ring): Road[] => {
    const knots = spokes.flatMap(({ junctions }) => junctions.slice(ring, ring + 1));
    const line = curveThrough(closed(knots), ROAD_STEP_METRES);
    const [north, south] = splitAt(line, Math.floor(line.length / 2));
    return [
      { name: names[0], class: kind, line: north },
      { name: names[1], class: kind, line: south },
    ];
  });

  return [...radials, ...rings];
}

import { minBy } from 'es-toolkit';
import type { Dice } from './dice';
import { Ground } from './ground';
import type { Road } from './mainRoads';
import { DISTRICTS, TOWN_CENTRE } from './plan';
import {
  CENTRE,
  metresBetween,
  moved,
  QUARTER_TURN,
  rectangle,
  SIDES,
  stationsAlong,
  type Spot,
} from './plane';

const FRONTAGE_METRES = 32;
const SETBACK_METRES = 18;
const ROAD_CLEARANCE_METRES = 13;
const NEIGHBOUR_CLEARANCE_METRES = 20;
const SHOPPING_RADIUS_METRES = 620;
const POSTCODE_LETTERS = 'ABDEFGHJLNPQRSTUWXYZ';

export interface Plot {
  at: Spot;
  outline: Spot[];
  number: string;
  street: string;
  postcode: string;
}

/** SX is no real postcode area. */
function postcodeOf({ line }: Road, serial: number): string {
  const middle = line[Math.floor(line.length / 2)] ?? TOWN_CENTRE.at;
  const district = minBy(DISTRICTS, ({ at }) => metresBetween(at, middle)) ?? TOWN_CENTRE;
  const base = POSTCODE_LETTERS.length;
  const letter = (place: number): string =>
    POSTCODE_LETTERS.charAt(Math.floor(serial / base ** place) % base);
  const sector = 1 + Math.floor(serial / base ** 2);
  return `SX${DISTRICTS.indexOf(district) + 1} ${sector}${letter(1)}${letter(0)}`;
}

/** Lines each road with buildings: odd numbers on the left, and even on the right. */
export function layPlots(roads: Road[], canBuild: (at: Spot) => boolean, dice: Dice): Plot[] {
  const ground = new Ground(5);
  for (const { line } of roads) ground.takeAlong(line, ROAD_CLEARANCE_METRES);

  const plots: Plot[] = [];
  roads.forEach((road, serial) => {
    const postcode = postcodeOf(road, serial);
    const stations = stationsAlong(road.line, FRONTAGE_METRES);
    SIDES.forEach((side, sideIndex) => {
      let number = sideIndex + 1;
      for (const { at: kerb, heading } of stations) {
        const at = moved(kerb, heading + side * QUARTER_TURN, SETBACK_METRES);
        if (!ground.isFree(at) || !canBuild(at)) continue;
        ground.take(at, NEIGHBOUR_CLEARANCE_METRES);

        const outline =
          metresBetween(at, CENTRE) < SHOPPING_RADIUS_METRES
            ? rectangle({ at, heading }, dice.between(25, 30), dice.between(14, 20))
            : rectangle({ at, heading }, dice.between(15, 26), dice.between(8, 12));
        plots.push({ at, outline, number: String(number), street: road.name, postcode });
        number += 2;
      }
    });
  });
  return plots;
}

import type { Dice } from './dice';
import { ROAD_STEP_METRES, type Road } from './mainRoads';
import { streetNamer, type StreetForm } from './names';

import {
  CENTRE,
  headingTo,
  metresBetween,
  moved,
  QUARTER_TURN,
  SIDES,
  type Spot,
  type Station,
} from './plane';

/** Room for two rows of houses with their gardens. */
const CLEARANCE_METRES = 86;
const OLD_TOWN = { radius: 900, clearance: 60 };
const SHORTEST_STREET_STEPS = 4;
/** The cosine of the sharpest bend that a street takes to meet another. */
const STRAIGHT_ENOUGH = 0.55;

/** Each wave branches from all the streets before it: long avenues first, closes last. */
const WAVES = [
  { stepsApart: 15, steps: 34, crescents: 0 },
  { stepsApart: 8, steps: 22, crescents: 0.45 },
  { stepsApart: 4, steps: 16, crescents: 0.15 },
  { stepsApart: 3, steps: 8, crescents: 0.1 },
];

/** The vertices of every road so far, by grid square. */
class Network {
  private readonly squares = new Map<number, Spot[]>();

  add(line: Spot[]): void {
    // Filing a vertex under its neighbouring squares too makes a look-up one read.
    for (const vertex of line) {
      for (const east of [-1, 0, 1]) {
        for (const north of [-1, 0, 1]) {
          const key = this.keyOf(vertex, east, north);
          const square = this.squares.get(key);
          if (square) square.push(vertex);
          else this.squares.set(key, [vertex]);
        }
      }
    }
  }

  nearest(to: Spot, withinMetres: number): Spot | undefined {
    let nearest: Spot | undefined;
    let least = withinMetres;
    for (const vertex of this.squares.get(this.keyOf(to)) ?? []) {
      const metres = metresBetween(vertex, to);
      if (metres >= least) continue;
      nearest = vertex;
      least = metres;
    }
    return nearest;
  }

  private keyOf(at: Spot, east = 0, north = 0): number {
    const column = Math.floor(at[0] / CLEARANCE_METRES) + east;
    return column * 1000 + Math.floor(at[1] / CLEARANCE_METRES) + north;
  }
}

const isInOldTown = (at: Spot): boolean => metresBetween(at, CENTRE) < OLD_TOWN.radius;

function turningsOff({ line }: Road, stepsApart: number, dice: Dice): Station[] {
  const turnings: Station[] = [];
  for (const side of SIDES) {
    const first = Math.floor(dice.between(2, 2 + stepsApart));
    for (let index = first; index < line.length; index += stepsApart) {
      const [before, at] = line.slice(index - 1, index + 1) as [Spot, Spot];
      turnings.push({ at, heading: headingTo(before, at) + side * QUARTER_TURN });
    }
  }
  return turnings;
}

/** Grows streets outward from the roads that exist, so every one of them can be driven to. */
export function growSideStreets(
  mainRoads: Road[],
  canBuild: (at: Spot) => boolean,
  dice: Dice,
): Road[] {
  const roads = [...mainRoads];
  const nameFor = streetNamer(dice);
  const network = new Network();
  for (const { line } of roads) network.add(line);

  /** Walks on until the ground runs out or another road is near, and joins that road if it can. */
  function trace(start: Station, steps: number, bend: number): { line: Spot[]; joins: boolean } {
    const line = [start.at];
    const room = isInOldTown(start.at) ? OLD_TOWN.clearance : CLEARANCE_METRES;
    let { at, heading } = start;
    while (line.length <= steps) {
      const next = moved(at, heading, ROAD_STEP_METRES);
      if (!canBuild(next)) break;
      // For its first steps a street is bound to be near the one that it leaves.
      const clearance = Math.min(room, 0.9 * metresBetween(next, start.at));
      const met = network.nearest(next, clearance);
      if (met) {
        const onward = headingTo(next, met);
        const joins =
          line.length > SHORTEST_STREET_STEPS &&
          Math.cos(onward - heading) > STRAIGHT_ENOUGH &&
          canBuild(moved(next, onward, clearance / 2)) &&
          canBuild(met);
        return { line: joins ? [...line, next, met] : line, joins };
      }
      line.push(next);
      at = next;
      if (line.length > SHORTEST_STREET_STEPS) heading += bend;
    }
    return { line, joins: false };
  }

  for (const { stepsApart, steps, crescents } of WAVES) {
    const turnings = roads
      .flatMap((road) => turningsOff(road, stepsApart, dice))
      .map((start) => ({ start, order: dice.between(0, 1) }));

    for (const { start } of turnings.sort((a, b) => a.order - b.order)) {
      const isCentral = isInOldTown(start.at);
      const isCrescent = !isCentral && dice.chance(crescents);
      const gentleBend = dice.between(0, isCentral ? 0.015 : 0.06);
      const bend = dice.pick(SIDES) * (isCrescent ? dice.between(0.17, 0.26) : gentleBend);

      const { line, joins } = trace(start, steps * dice.between(0.7, 1.2), bend);
      if (line.length <= SHORTEST_STREET_STEPS) continue;

      const isShort = line.length < 9;
      let form: StreetForm = isCentral ? 'central' : 'through';
      if (isShort && !joins) form = 'close';
      if (!isShort && isCrescent) form = 'crescent';
      roads.push({ name: nameFor(form), class: 'minor', line });
      network.add(line);
    }
  }
  return roads.slice(mainRoads.length);
}

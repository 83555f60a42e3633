import { clamp, minBy, partition, sortBy, sumBy } from 'es-toolkit';
import {
  closed,
  cornersOf,
  kmBetween,
  segmentsOf,
  type Box,
  type Line,
  type Position,
} from '../geometry';
import { isRing, joinLines, polygonsOf } from './chains';

const SIDES = 4;

/** A spot on the box's edge. `lap` runs clockwise from 0 at the north-west corner, 1 to a side. */
interface EdgeSpot {
  at: Position;
  lap: number;
}

interface Shore {
  line: Line;
  start: EdgeSpot;
  end: EdgeSpot;
}

function nearestEdgeSpot(to: Position, [west, south, east, north]: Box): EdgeSpot {
  const [lon, lat] = [clamp(to[0], west, east), clamp(to[1], south, north)];
  const [across, up] = [(lon - west) / (east - west), (lat - south) / (north - south)];
  const spots: [EdgeSpot, ...EdgeSpot[]] = [
    { at: [lon, north], lap: across },
    { at: [east, lat], lap: 2 - up },
    { at: [lon, south], lap: 3 - across },
    { at: [west, lat], lap: 3 + up },
  ];
  return minBy(spots, ({ at }) => kmBetween(at, to));
}

const lapBetween = (from: EdgeSpot, to: EdgeSpot): number => (to.lap - from.lap + SIDES) % SIDES;

function cornersBetween(from: EdgeSpot, to: EdgeSpot, box: Box): Position[] {
  const passed = cornersOf(box)
    .map((at, lap) => ({ at, ahead: lapBetween(from, { at, lap }) }))
    .filter(({ ahead }) => ahead < lapBetween(from, to));
  return sortBy(passed, ['ahead']).map(({ at }) => at);
}

/** Follows each shore, then the box's edge clockwise to the next shore, until the ring closes. */
function closeAgainst(box: Box, lines: Line[]): Line[] {
  const unused = new Set(
    lines.map((line): Shore => ({
      line,
      // Where the extract stops short of the box, the shore is carried straight to the edge.
      start: nearestEdgeSpot(line[0] as Position, box),
      end: nearestEdgeSpot(line.at(-1) as Position, box),
    })),
  );

  const rings: Line[] = [];
  for (const first of unused) {
    const pieces: Line[] = [];
    let shore = first;
    do {
      const { start, line, end } = shore;
      shore = minBy([...unused], (next) => lapBetween(end, next.start)) ?? first;
      unused.delete(shore);
      pieces.push([start.at], line, [end.at], cornersBetween(end, shore.start, box));
    } while (shore !== first);
    rings.push(closed(pieces.flat()));
  }
  return rings;
}

const isClockwise = (ring: Line): boolean =>
  sumBy(segmentsOf(ring), ([from, to]) => (to[0] - from[0]) * (to[1] + from[1])) > 0;

/** OpenStreetMap has no sea, only coastlines that keep it on their right. These are its polygons. */
export function seaWithin(box: Box, coastlines: Line[]): Line[][] {
  const [rings, shores] = partition(joinLines(coastlines, { mayTurn: false }), isRing);
  const [lagoons, islands] = partition(rings, isClockwise);

  const isAllAtSea = shores.length === 0 && lagoons.length === 0 && islands.length > 0;
  const outlines = isAllAtSea ? [closed(cornersOf(box))] : closeAgainst(box, shores);
  return polygonsOf([...outlines, ...lagoons], islands);
}

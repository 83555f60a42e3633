import { offsetBy } from '@dlt/domain/geo';
import { range } from 'es-toolkit';
import type { MapFeature, MapKind } from '../content';
import { closed, positionOf, type Position } from '../geometry';
import type { Dice } from './dice';
import { SAMPLE_FACTS, type Area, type Site } from './plan';
import {
  CENTRE,
  FULL_TURN,
  headingTo,
  metresBetween,
  moved,
  QUARTER_TURN,
  rectangle,
  stationsAlong,
  type Spot,
} from './plane';

const RIVER_HALF_WIDTH_METRES = 30;
const WIDEST_MEADOW_METRES = 130;
const SMALLEST_PARK_WITH_A_POND_METRES = 150;

const WATER: MapKind = { layer: 'water', class: 'inland' };

export const onEarth = (at: Spot): Position =>
  positionOf(offsetBy(SAMPLE_FACTS.centre, at[1] / 1000, at[0] / 1000));

export const drawn = (kind: MapKind, line: Spot[], name?: string): MapFeature => ({
  name,
  shape: [line.map(onEarth)],
  ...kind,
});

/** How far an area's uneven edge is from its middle, in one direction. */
function reachOf({ at, radius }: Area, heading: number, raggedness = 1): number {
  const dents = 0.14 + 0.08 * Math.sin(2 * heading + at[0]) + 0.06 * Math.sin(5 * heading + at[1]);
  return radius * (1 - raggedness * dents);
}

export function covers(area: Area, at: Spot): boolean {
  const metres = metresBetween(area.at, at);
  return metres < area.radius && metres < reachOf(area, headingTo(area.at, at));
}

export function outlineOf(area: Area, corners = 60, raggedness = 1): Spot[] {
  const headings = range(corners).map((corner) => (corner / corners) * FULL_TURN + area.at[0]);
  return closed(
    headings.map((heading) => moved(area.at, heading, reachOf(area, heading, raggedness))),
  );
}

export const drawBuilding = (outline: Spot[]): MapFeature =>
  drawn({ layer: 'buildings', class: 'building' }, outline);

/** The water, between meadows that widen as they leave the town. */
export function drawRiver(course: Spot[], name: string): MapFeature[] {
  const stations = stationsAlong(course, 40);
  function ribbon(halfWidthAt: (at: Spot) => number): Spot[] {
    const bank = (side: number): Spot[] =>
      stations.map(({ at, heading }, index) =>
        moved(
          at,
          heading + side * QUARTER_TURN,
          halfWidthAt(at) * (1 + 0.2 * Math.sin(index / 6 + side)),
        ),
      );
    return closed([...bank(1), ...bank(-1).reverse()]);
  }
  const meadows = ribbon((at) =>
    Math.min(WIDEST_MEADOW_METRES, 48 + (metresBetween(at, CENTRE) / 1200) ** 4),
  );
  return [
    drawn({ layer: 'land', class: 'park' }, meadows),
    drawn(
      WATER,
      ribbon(() => RIVER_HALF_WIDTH_METRES),
    ),
    drawn({ layer: 'waterways', class: 'river' }, course, name),
  ];
}

export function drawSite(site: Site, dice: Dice): MapFeature[] {
  const { at, radius } = site;
  const land: MapKind = { layer: 'land', class: site.land };
  const heading = dice.between(0, FULL_TURN);

  if (site.land === 'wood') return [drawn(land, outlineOf(site, 23, 2.6))];

  if (site.land === 'park') {
    const walk = outlineOf({ ...site, radius: radius * 0.7 });
    const pond = outlineOf(
      { ...site, at: moved(at, heading, radius / 4), radius: radius / 3.5 },
      40,
      1.6,
    );
    return [
      drawn(land, outlineOf(site, 11, 0.8)),
      drawn({ layer: 'streets', class: 'path' }, walk),
      ...(radius >= SMALLEST_PARK_WITH_A_POND_METRES ? [drawn(WATER, pond)] : []),
    ];
  }

  const wings = [-0.4, 0, 0.4].map((along) => {
    const middle = moved(
      moved(at, heading, radius * along),
      heading + QUARTER_TURN,
      radius * dice.between(-0.12, 0.12),
    );
    return rectangle({ at: middle, heading }, radius * 0.38, radius * dice.between(0.25, 0.8));
  });
  return [
    drawn(land, rectangle({ at, heading }, radius * 1.55, radius * 1.2)),
    ...wings.map(drawBuilding),
  ];
}

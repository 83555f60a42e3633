import { isWithin, offsetBy } from '@dlt/domain/geo';
import { range, sortBy } from 'es-toolkit';
import type { House, Landmark, MapFeature, MapKind, Survey } from '../content';
import { closed, pointOf, positionOf, type Position } from '../geometry';
import { seededDice, type Dice } from './dice';
import { Ground } from './ground';
import { layMainRoads } from './mainRoads';
import { CENTRAL_SHOPS, localShopsOf, type Shop } from './names';
import { DISTRICTS, RAILWAY, RIVER, SAMPLE_FACTS, SITES, type Area } from './plan';
import {
  curveThrough,
  FULL_TURN,
  headingTo,
  metresBetween,
  moved,
  QUARTER_TURN,
  rectangle,
  stationsAlong,
  type Spot,
} from './plane';
import { layPlots, type Plot } from './plots';
import { growSideStreets } from './sideStreets';

const SEED = 7;
const RIVER_HALF_WIDTH_METRES = 34;
const SHOPPING_PARADE_METRES = 350;
const DOORS_BETWEEN_SHOPS = 9;
const SMALLEST_PARK_WITH_A_POND_METRES = 150;

const onEarth = ([east, north]: Spot): Position =>
  positionOf(offsetBy(SAMPLE_FACTS.centre, north / 1000, east / 1000));

const drawn = (kind: MapKind, line: Spot[], name?: string): MapFeature => ({
  name,
  shape: [line.map(onEarth)],
  ...kind,
});

/** How far an area's uneven edge is from its middle, in one direction. */
function reachOf({ at, radius }: Area, heading: number): number {
  return (
    radius * (0.86 + 0.08 * Math.sin(2 * heading + at[0]) + 0.06 * Math.sin(5 * heading + at[1]))
  );
}

function covers(area: Area, at: Spot): boolean {
  const metres = metresBetween(area.at, at);
  return metres < area.radius && metres < reachOf(area, headingTo(area.at, at));
}

function outlineOf(area: Area, corners = 60): Spot[] {
  const headings = range(corners).map((corner) => (corner / corners) * FULL_TURN + area.at[0]);
  return closed(headings.map((heading) => moved(area.at, heading, reachOf(area, heading))));
}

function banksOf(river: Spot[]): Spot[] {
  const bank = (side: number): Spot[] =>
    stationsAlong(river, 40).map(({ at, heading }, index) => {
      const halfWidth = RIVER_HALF_WIDTH_METRES * (1 + 0.2 * Math.sin(index / 6 + side));
      return moved(at, heading + side * QUARTER_TURN, halfWidth);
    });
  return closed([...bank(1), ...bank(-1).reverse()]);
}

/** Moves an area along a spiral to the first spot where it lies on free ground, and takes that. */
function settle<Site extends Area>(site: Site, ground: Ground): Site {
  const spiral = range(150).map((turn) => ({ ...site, at: moved(site.at, turn, turn * 3) }));
  const settled = spiral.find((tried) => outlineOf(tried).every((at) => ground.isFree(at))) ?? site;
  ground.take(settled.at, site.radius);
  return settled;
}

function drawSite(site: (typeof SITES)[number], dice: Dice): MapFeature[] {
  const { at, radius } = site;
  const land: MapKind = { layer: 'land', class: site.land };
  const heading = dice.between(0, FULL_TURN);

  if (site.class === 'park') {
    const pond = outlineOf({ ...site, at: moved(at, heading, radius * 0.45), radius: radius / 4 });
    const hasPond = site.land === 'park' && radius >= SMALLEST_PARK_WITH_A_POND_METRES;
    return [
      drawn(land, outlineOf(site, 14)),
      ...(hasPond ? [drawn({ layer: 'water', class: 'inland' }, pond)] : []),
    ];
  }
  const wings = [
    rectangle({ at, heading }, radius * 0.6, radius * 0.25),
    rectangle({ at: moved(at, heading, radius * 0.4), heading }, radius * 0.2, radius * 0.7),
    rectangle({ at: moved(at, heading, -radius * 0.4), heading }, radius * 0.2, radius * 0.45),
  ];
  return [drawn(land, outlineOf(site, 7)), ...wings.map(drawBuilding)];
}

const drawBuilding = (outline: Spot[]): MapFeature =>
  drawn({ layer: 'buildings', class: 'building' }, outline);

const houseOn = ({ at, number, street, postcode }: Plot): House => ({
  at: onEarth(at),
  number,
  street,
  postcode,
});

function landmarkOf(
  { name, at }: Omit<Area, 'radius'>,
  kind: Landmark['class'],
  category?: string,
): Landmark {
  return { name, aliases: [], at: onEarth(at), class: kind, category };
}

function openShops(shops: Shop[], around: Spot, plots: Plot[]): Landmark[] {
  const away = ({ at }: Plot): number => metresBetween(at, around);
  const parade = sortBy(
    plots.filter((plot) => away(plot) < SHOPPING_PARADE_METRES),
    [away],
  );
  return shops.flatMap(([name, category], index) => {
    const plot = parade[index * DOORS_BETWEEN_SHOPS];
    return plot ? [{ ...houseOn(plot), name, aliases: [], class: 'place', category }] : [];
  });
}

/** A made-up English town, the same on every run. */
export function surveySampleTown(): Survey {
  const dice = seededDice(SEED);
  const river = curveThrough(RIVER.knots, 40);
  const railway = curveThrough(RAILWAY, 60);
  const mainRoads = layMainRoads(dice);

  // Only main roads bridge the river and the railway. Sites keep off the main roads too.
  const [forStreets, forSites] = [new Ground(10), new Ground(10)];
  for (const ground of [forStreets, forSites]) {
    ground.takeAlong(river, 70);
    ground.takeAlong(railway, 30);
  }
  for (const { line } of mainRoads) forSites.takeAlong(line, 30);
  const sites = SITES.map((site) => settle(site, forSites));
  for (const { at, radius } of sites) forStreets.take(at, radius);

  const canBuild = (at: Spot): boolean =>
    forStreets.isFree(at) && DISTRICTS.some((district) => covers(district, at));
  const roads = [...mainRoads, ...growSideStreets(mainRoads, canBuild, dice)];
  const plots = layPlots(roads, canBuild, dice);

  return {
    features: [
      ...DISTRICTS.map((area) => drawn({ layer: 'land', class: 'residential' }, outlineOf(area))),
      ...sites.flatMap((site) => drawSite(site, dice)),
      drawn({ layer: 'water', class: 'inland' }, banksOf(river)),
      drawn({ layer: 'waterways', class: 'river' }, river, RIVER.name),
      drawn({ layer: 'railways', class: 'rail' }, railway),
      ...roads.map((road) => drawn({ layer: 'streets', class: road.class }, road.line, road.name)),
      ...plots.map(({ outline }) => drawBuilding(outline)),
    ],
    stretches: roads.map(({ name, line }) => ({
      name,
      aliases: [],
      line: line.map(onEarth).filter((at) => isWithin(pointOf(at), SAMPLE_FACTS.bounds)),
    })),
    houses: plots.map(houseOn),
    landmarks: [
      landmarkOf({ name: SAMPLE_FACTS.name, at: [0, 0] }, 'town'),
      ...DISTRICTS.map((district) => landmarkOf(district, 'district')),
      ...sites.map((site) => landmarkOf(site, site.class, site.category)),
      ...openShops(CENTRAL_SHOPS, [0, 0], plots),
      ...DISTRICTS.flatMap(({ name, at }) => openShops(localShopsOf(name), at, plots)),
    ],
  };
}

import { isWithin } from '@dlt/domain/geo';
import { range, sortBy } from 'es-toolkit';
import type { House, Landmark, Survey } from '../content';
import { pointOf } from '../geometry';
import { seededDice } from './dice';
import { covers, drawBuilding, drawn, drawRiver, drawSite, onEarth, outlineOf } from './drawing';
import { Ground } from './ground';
import { layMainRoads } from './mainRoads';
import { CENTRAL_SHOPS, localShopsOf, type Shop } from './names';
import { DISTRICTS, MARKET_GREEN, RAILWAY, RIVER, SAMPLE_FACTS, SITES, type Area } from './plan';
import { CENTRE, curveThrough, metresBetween, moved, type Spot } from './plane';
import { layPlots, type Plot } from './plots';
import { growSideStreets } from './sideStreets';

const SEED = 7;
const SHOPPING_PARADE_METRES = 350;
const DOORS_BETWEEN_SHOPS = 9;

/** Moves an area along a spiral to the first spot where it lies on free ground, and takes that. */
function settle<Site extends Area>(site: Site, ground: Ground): Site {
  const spiral = range(150).map((turn) => ({ ...site, at: moved(site.at, turn, turn * 3) }));
  const settled = spiral.find((tried) => outlineOf(tried).every((at) => ground.isFree(at))) ?? site;
  ground.take(settled.at, site.radius);
  return settled;
}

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
  const [forStreets, forSites] = [new Ground(10), new Ground(20)];
  for (const ground of [forStreets, forSites]) {
    ground.takeAlong(river, 70);
    ground.takeAlong(railway, 30);
  }
  for (const { line } of mainRoads) forSites.takeAlong(line, 30);
  const sites = SITES.map((site) => settle(site, forSites));
  for (const { at, radius } of [...sites, MARKET_GREEN]) forStreets.take(at, radius);

  const canBuild = (at: Spot): boolean =>
    forStreets.isFree(at) && DISTRICTS.some((district) => covers(district, at));
  const roads = [...mainRoads, ...growSideStreets(mainRoads, canBuild, dice)];
  const plots = layPlots(roads, canBuild, dice);

  return {
    features: [
      ...DISTRICTS.map((area) => drawn({ layer: 'land', class: 'residential' }, outlineOf(area))),
      ...sites.flatMap((site) => drawSite(site, dice)),
      drawn({ layer: 'land', class: 'park' }, outlineOf(MARKET_GREEN)),
      ...drawRiver(river, RIVER.name),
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
      landmarkOf({ name: SAMPLE_FACTS.name, at: CENTRE }, 'town'),
      ...DISTRICTS.map((district) => landmarkOf(district, 'district')),
      ...sites.map((site) => landmarkOf(site, site.class, site.category)),
      ...openShops(CENTRAL_SHOPS, CENTRE, plots),
      ...DISTRICTS.flatMap(({ name, at }) => openShops(localShopsOf(name), at, plots)),
    ],
  };
}

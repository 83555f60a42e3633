import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isWithin, straightKm } from '@dlt/domain/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { streetRoutes } from '../apps/server/src/demo/streetRoutes';
import { pointOf } from '../apps/server/src/region/geometry';
import { importRegion } from '../apps/server/src/region/import';
import { loadRegion } from '../apps/server/src/region/region';
import { typedQueries } from './typedQueries';

const folder = process.env.REAL_DATA;
if (!folder) throw new Error('Set REAL_DATA to the folder that docs/regions.md describes.');

const TOWN = { name: 'Newport', timeZone: 'Europe/London', currency: 'GBP', country: 'GB' };
const dataFile = (ending) => join(folder, TOWN.name.toLowerCase() + ending);
const listed = parse(readFileSync(dataFile('-queries.csv')), { columns: true });

let region, summary, generated;

beforeAll(async () => {
  const scratch = mkdtempSync(join(tmpdir(), 'region-'));
  const out = join(scratch, 'town.region');
  const started = performance.now();
  summary = await importRegion({ file: dataFile('.osm.pbf'), out, ...TOWN });
  summary.seconds = (performance.now() - started) / 1000;
  summary.megabytes = process.resourceUsage().maxRSS / 1024;
  region = await loadRegion(out);
  generated = typedQueries(region.content().gazetteer, 100, Number(process.env.QUERY_SEED ?? 1));
  return () => rmSync(scratch, { recursive: true });
});

function findsFirst({ query, targets, withinMetres }) {
  const [first] = region.places().search(query);
  return (
    Boolean(first) && targets.some((at) => straightKm(first, pointOf(at)) * 1000 <= withinMetres)
  );
}

function p95Of(items, work) {
  const times = items.map((item) => {
    const started = performance.now();
    work(item);
    return performance.now() - started;
  });
  return `p95 ${times.sort((a, b) => a - b)[Math.floor(times.length * 0.95)].toFixed(1)} ms`;
}

test('the import keeps the town, and not the features that run far out of it', () => {
  console.log(`Import: ${summary.seconds.toFixed(1)} s, ${summary.megabytes.toFixed()} MB`);
  expect(summary.megabytes).toBeLessThan(1000);
  expect(summary.streets).toBeGreaterThan(1400);
  expect(summary.addresses).toBeGreaterThan(20_000);
  expect(summary.buildings).toBeGreaterThan(34_000);

  const { bounds } = region;
  expect(isWithin({ lat: 51.5288, lon: -3.0734 }, bounds)).toBe(true);
  expect(isWithin({ lat: 51.5936, lon: -2.9254 }, bounds)).toBe(true);
  expect(
    straightKm({ lat: bounds.south, lon: bounds.west }, { lat: bounds.north, lon: bounds.east }),
  ).toBeLessThan(17);
});

test.for([
  ['the Usk at the Transporter Bridge', [-2.9857, 51.5706], true],
  ['the Severn Estuary', [-2.96, 51.522], true],
  ['Stow Hill', [-2.9973, 51.58454], false],
  ['Somerton, east of the river', [-2.96277, 51.58721], false],
])('the coastline leaves %s on its proper side', ([, at, isWet]) => {
  const seas = region.content().map.filter((feature) => feature.class === 'sea');
  const sea = { type: 'MultiPolygon', coordinates: seas.map(({ shape }) => shape) };
  expect(booleanPointInPolygon(at, sea)).toBe(isWet);
});

test('every listed query finds its place first', () => {
  const queries = listed.map(({ query, lat, lon, within_m }) => ({
    query,
    targets: [[+lon, +lat]],
    withinMetres: +within_m,
  }));
  expect(queries.length).toBeGreaterThan(0);
  expect(queries.filter((query) => !findsFirst(query))).toEqual([]);
});

test('of each kind of generated query, at least 97 in 100 find their place first', () => {
  for (const [kind, queries] of Object.entries(generated)) {
    const missed = queries.filter((query) => !findsFirst(query)).map(({ query }) => query);
    if (missed.length > 0) console.log(`Missed (${kind}): ${missed.join('; ')}`);
    expect.soft(missed.length, kind).toBeLessThanOrEqual(3);
  }
});

test('the list is never empty on the way to a whole address', () => {
  const keystrokes = generated['whole address'].flatMap(({ query }) =>
    range(query.indexOf(' ') + 2, query.length + 1).map((length) => query.slice(0, length)),
  );
  const search = (query) => region.places().search(query, region.centre);
  expect(keystrokes.filter((query) => search(query).length === 0)).toEqual([]);

  const whole = Object.values(generated)
    .flat()
    .map(({ query }) => query);
  console.log(`Search: ${p95Of(whole, search)}; at each keystroke: ${p95Of(keystrokes, search)}`);
});

test('a car can drive from the centre to near every house', () => {
  const routes = streetRoutes(region.content().map);
  const doors = generated['number and street'].map(({ targets }) => pointOf(targets[0]));
  const driveTo = (door) => routes.between(region.centre, door);
  for (const door of doors) expect(straightKm(driveTo(door).at(-1), door)).toBeLessThan(0.3);
  console.log(`Street routes: ${p95Of(doors, driveTo)}`);
});

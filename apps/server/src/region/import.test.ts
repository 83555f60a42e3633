import { existsSync } from 'node:fs';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { isWithin } from '@dlt/domain/geo';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { Drawing, imported, optionsFor, spot, square } from '../../test/extract';
import { positionOf } from './geometry';
import { importRegion } from './import';
import { loadRegion } from './region';
import { RegionError } from './regionError';

/** Two streets, which make the town 2 km square. */
function smallTown() {
  const drawing = new Drawing();
  drawing.street('South Street', [-1000, -1000]);
  drawing.street('North Road', [600, 1000], { highway: 'primary' });
  return drawing;
}

async function waterOf(drawing) {
  const { map } = (await imported(drawing)).content();
  const coordinates = map.filter(({ layer }) => layer === 'water').map(({ shape }) => shape);
  return (east, north) =>
    booleanPointInPolygon(positionOf(spot(east, north)), { type: 'MultiPolygon', coordinates });
}

async function expectRefusal(attempt, words) {
  await expect(attempt).rejects.toThrow(RegionError);
  await expect(attempt).rejects.toThrow(words);
}

test('an extract becomes a region with a map, a gazetteer and the credit', async () => {
  const drawing = smallTown();
  drawing.house('5', 'North Road', [700, 1020]);
  drawing.way(square(0, 0, 100), { leisure: 'park', name: 'Middle Park' });
  drawing.way(
    [
      [-500, 300],
      [500, 300],
    ],
    { railway: 'rail' },
  );
  const options = await optionsFor(drawing.bytes(), {
    timeZone: 'europe/madrid',
    currency: 'eur',
    country: 'es',
  });

  const fractions = [];
  const summary = await importRegion(options, ({ fraction }) => fractions.push(fraction));
  const region = await loadRegion(options.out);

  expect(summary).toMatchObject({ streets: 2, addresses: 1, places: 1, buildings: 1 });
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBe(1);
  expect(region).toMatchObject({
    timeZone: 'Europe/Madrid',
    currency: 'EUR',
    country: 'ES',
    attribution: '© OpenStreetMap contributors',
  });
  expect(
    region
      .content()
      .map.map((feature) => `${feature.layer} ${feature.class}`)
      .sort(),
  ).toEqual([
    'buildings building',
    'labels park',
    'land park',
    'railways rail',
    'streets minor',
    'streets primary',
  ]);
});

test('the version follows the map', async () => {
  const drawing = smallTown();
  const version = (await imported(drawing)).version();
  expect((await imported(drawing)).version()).toBe(version);
  drawing.street('New Street', [0, 0]);
  expect((await imported(drawing)).version()).not.toBe(version);
});

test('a long railway and a stray address do not stretch the bounds', async () => {
  const drawing = smallTown();
  for (const step of range(200))
    drawing.house(`${step}`, 'Long Lane', [step * 9 - 900, step * 9 - 900]);
  drawing.house('1', 'Far Lane', [60_000, 0]);
  drawing.way(
    [
      [0, 0],
      [90_000, 0],
    ],
    { railway: 'rail' },
  );
  const { bounds, places, content } = await imported(drawing);

  expect(isWithin(spot(1000, 1000), bounds)).toBe(true);
  expect(isWithin(spot(2000, 0), bounds)).toBe(false);
  expect(places().search('far lane')).toEqual([]);
  const [[, railEnd]] = content().map.find(({ layer }) => layer === 'railways').shape;
  expect(railEnd[0]).toBeLessThan(spot(3000, 0).lon);
});

test('a house takes its street from a relation', async () => {
  const drawing = smallTown();
  const house = drawing.way(square(700, 1020, 5), { building: 'yes', 'addr:housenumber': '9' });
  drawing.relation({ house: [house] }, { type: 'associatedStreet', name: 'North Road' });
  expect((await imported(drawing)).places().search('9 north')[0].label).toBe('9 North Road');
});

describe('water', () => {
  const COAST = { natural: 'coastline' };

  test('a lake drawn in pieces, one of them backwards and one absent, keeps its island', async () => {
    const drawing = smallTown();
    const shore = square(0, 0, 300);
    const outer = [drawing.way(shore.slice(0, 3)), drawing.way(shore.slice(2).reverse()), 9999];
    drawing.relation(
      { outer, inner: [drawing.way(square(0, 0, 50))] },
      { type: 'multipolygon', natural: 'water' },
    );
    const isWet = await waterOf(drawing);
    expect([isWet(0, 0), isWet(200, 0), isWet(-200, 0), isWet(400, 0)]).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('the sea fills the right of the coastline, corners included, around its islands', async () => {
    const drawing = smallTown();
    drawing.way(
      [
        [0, 0],
        [50_000, 0],
      ],
      COAST,
    );
    drawing.way(
      [
        [-50_000, 0],
        [0, 0],
      ],
      COAST,
    );
    drawing.way(square(0, -500, 100), COAST);
    const isWet = await waterOf(drawing);
    expect([isWet(0, 100), isWet(0, -500), isWet(2500, 2500)]).toEqual([false, false, false]);
    expect([isWet(0, -100), isWet(-2500, -2500), isWet(2500, -2500)]).toEqual([true, true, true]);
  });

  test('a tidal river lies between its banks, even where the extract ends before they do', async () => {
    const drawing = smallTown();
    drawing.way(
      [
        [-50, -9000],
        [-50, 1100],
      ],
      COAST,
    );
    drawing.way(
      [
        [2000, 1600],
        [50, 1500],
        [50, -9000],
      ],
      COAST,
    );
    const isWet = await waterOf(drawing);
    expect([isWet(-200, 0), isWet(0, 0), isWet(200, 0), isWet(1000, 2000)]).toEqual([
      false,
      true,
      false,
      false,
    ]);
  });

  test('a lone bank, whose fellow the extract lacks, does not drown the town', async () => {
    const drawing = smallTown();
    drawing.way(
      [
        [-9000, 1100],
        [9000, 1100],
      ],
      COAST,
    );
    expect((await waterOf(drawing))(0, 0)).toBe(false);
  });

  test('a town on an island has sea all round', async () => {
    const drawing = smallTown();
    drawing.way(square(0, 0, 1100), COAST);
    const isWet = await waterOf(drawing);
    expect([isWet(0, 0), isWet(1500, 0), isWet(-1500, 0)]).toEqual([false, true, true]);
  });
});

describe('refusals', () => {
  const whole = smallTown().bytes();

  test.for([
    ['an empty file', '', 'is empty'],
    ['XML', '<?xml version="1.0"?><osm></osm>', 'is not an OpenStreetMap .osm.pbf'],
    ['a cut-off file', whole.subarray(0, -20), 'cut off or damaged'],
    ['a damaged file', Buffer.from(whole).fill(7, whole.length - 40), 'cut off or damaged'],
    ['an extract with no streets', new Drawing().bytes(), 'has no named streets'],
  ])('%s is refused, and nothing is written', async ([, bytes, words]) => {
    const options = await optionsFor(bytes);
    await expectRefusal(importRegion(options), words);
    expect(existsSync(options.out)).toBe(false);
  });

  test.for([
    [{ timeZone: 'Europe/Lundun' }, '"Europe/Lundun" is not a time zone'],
    [{ timeZone: 'BST' }, '"BST" is not a time zone'],
    [{ currency: 'pounds' }, '"POUNDS" is not a currency'],
    [{ country: 'UK' }, '"UK" is not a country'],
    [{ name: ' ' }, 'needs a name'],
    [{ file: 'absent.osm.pbf' }, 'absent.osm.pbf does not exist'],
  ])('%o is refused', async ([overrides, words]) => {
    await expectRefusal(importRegion(await optionsFor(whole, overrides)), words);
  });

  test('a folder, an oversized extract and an output that cannot be written are refused', async () => {
    const options = await optionsFor(whole);
    const folder = dirname(options.file);
    await expectRefusal(importRegion({ ...options, file: folder }), 'is a folder');
    await expectRefusal(importRegion({ ...options, out: options.file }), 'would overwrite');
    await expectRefusal(
      importRegion({ ...options, out: `${options.file}/below` }),
      'cannot be written',
    );
    await truncate(options.file, 101e6);
    await expectRefusal(importRegion(options), 'larger than 100 MB');
  });

  test('only a whole region file of this format loads', async () => {
    const options = await optionsFor(whole);
    await importRegion(options);
    const bytes = await readFile(options.out);
    await expectRefusal(loadRegion(options.file), 'not a region file');

    await writeFile(options.out, bytes.subarray(0, -9));
    await expectRefusal(loadRegion(options.out), 'damaged');

    await writeFile(
      options.out,
      gzipSync(JSON.stringify({ ...JSON.parse(gunzipSync(bytes)), formatVersion: 2 })),
    );
    await expectRefusal(loadRegion(options.out), 'has format 2');
  });
});

import { gunzipSync } from 'node:zlib';
import { offsetBy } from '@dlt/domain/geo';
import { VectorTile } from '@mapbox/vector-tile';
import { range } from 'es-toolkit';
import { PbfReader } from 'pbf';
import { describe, expect } from 'vitest';
import { test } from '../../../test/town';

const CENTRE_TILE = '/tiles/14/8146/5374';

const layersOf = (bytes) => new VectorTile(new PbfReader(bytes)).layers;

test('anyone may read the region, but only those signed in may search it', async ({ town }) => {
  const api = town.client();
  expect(await api.getRegion()).toMatchObject({
    name: 'Sample Town',
    version: expect.stringMatching(/^\w{16}$/),
  });
  await expect(api.searchPlaces({ query: { q: 'high' } })).rejects.toMatchObject({ status: 401 });
  await expect(api.nearestPlace({ query: town.ctx.region.centre })).rejects.toMatchObject({
    status: 401,
  });
});

test("search puts the caller's own neighbourhood first", async ({ town }) => {
  const { api } = await town.customer();
  const first = async (query) => (await api.searchPlaces({ query })).items[0];

  for (const district of ['Thornby', 'Westbrook']) {
    const { lat, lon } = await first({ q: district });
    expect((await first({ q: 'post office', lat, lon })).label).toBe(`${district} Post Office`);
  }
  expect(await first({ q: '' })).toBeUndefined();
  await expect(first({ q: 'a'.repeat(201) })).rejects.toMatchObject({ status: 400 });
});

test('a pin keeps its position and takes the nearest address', async ({ town }) => {
  const { api } = await town.customer();
  const [house] = (await api.searchPlaces({ query: { q: '12 high st' } })).items;
  const pin = offsetBy(house, 0.004, 0);
  expect(await api.nearestPlace({ query: pin })).toEqual({
    ...pin,
    label: '12 High Street',
    address: '12 High Street, Sample Town SX1 1AA',
  });
});

test("a pin away from any address is still a place, in the caller's language", async ({ town }) => {
  const api = (await town.customer()).withHeaders({ 'accept-language': 'es' });
  const [wood] = (await api.searchPlaces({ query: { q: 'foxley wood' } })).items;

  expect((await api.nearestPlace({ query: offsetBy(wood, 0.1, 0) })).label).toBe(
    'Cerca de Foxley Wood',
  );
  expect(await api.nearestPlace({ query: { lat: 10, lon: 20 } })).toMatchObject({
    label: 'Punto en el mapa',
    address: '10.00000, 20.00000',
  });
});

describe('tiles', () => {
  test('a close tile has named streets and buildings, and a wide one only main roads', async ({
    town,
  }) => {
    const tile = async (url) => layersOf((await town.app.inject(url)).rawPayload);
    const propertiesIn = (layer) =>
      range(layer.length).map((at) => ({ ...layer.feature(at).properties }));
    const [close, wide] = [await tile(CENTRE_TILE), await tile('/tiles/9/254/167')];

    expect(propertiesIn(close.streets)).toContainEqual({ class: 'secondary', name: 'High Street' });
    expect(close.buildings.length).toBeGreaterThan(100);
    expect(wide.buildings).toBeUndefined();
    expect(new Set(propertiesIn(wide.streets).map((street) => street.class))).toEqual(
      new Set(['primary']),
    );
    expect(await tile('/tiles/14/0/0')).toEqual({});
  });

  test('a tile is compressed for a client that accepts it', async ({ town }) => {
    const get = (accepted) =>
      town.app.inject({ url: CENTRE_TILE, headers: { 'accept-encoding': accepted } });
    const [packed, plain] = [await get('br, gzip;q=0.8'), await get('gzip;q=0')];

    expect(packed.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(gunzipSync(packed.rawPayload).equals(plain.rawPayload)).toBe(true);
  });

  test("a tile is kept only under the region's present version", async ({ town }) => {
    const { version } = await town.client().getRegion();
    const get = (search, headers) => town.app.inject({ url: CENTRE_TILE + search, headers });

    expect((await get(`?v=${version}`)).headers['cache-control']).toContain('immutable');
    expect((await get('?v=former')).headers['cache-control']).toContain('no-cache');

    const { etag } = (await get('')).headers;
    expect(await get('', { 'if-none-match': etag })).toMatchObject({ statusCode: 304, body: '' });
    expect((await get('', { 'if-none-match': 'W/"former"' })).statusCode).toBe(200);
  });

  test.for([
    ['16/0/0', 404],
    ['6/64/0', 404],
    ['6/-1/0', 400],
    ['a/b/c', 400],
  ])('%s is no tile', async ([path, status], { town }) => {
    expect((await town.app.inject(`/tiles/${path}`)).statusCode).toBe(status);
  });
});

import { isWithin, straightKm } from '@dlt/domain/geo';
import { MAP_LAYERS } from '@dlt/domain/mapLayers';
import { expect, test } from 'vitest';
import { streetRoutes } from '../../demo/streetRoutes';
import { pointOf } from '../geometry';
import { sampleRegion } from '../region';
import { surveySampleTown } from './town';

const region = await sampleRegion();
const { map, gazetteer } = region.content();

test('the town is the same every time', () => {
  const { features } = surveySampleTown();
  expect(JSON.stringify(features) === JSON.stringify(map.slice(0, features.length))).toBe(true);
});

test('it has every layer of a map and every class of label', () => {
  const labels = map.filter(({ layer }) => layer === 'labels');
  expect(new Set(map.map(({ layer }) => layer))).toEqual(new Set(Object.keys(MAP_LAYERS)));
  expect(new Set(labels.map((label) => label.class))).toEqual(
    new Set(Object.keys(MAP_LAYERS.labels)),
  );
});

test('whatever search can find lies within the bounds', () => {
  const { streets, landmarks } = gazetteer;
  const places = [...streets, ...streets.flatMap(({ houses }) => houses), ...landmarks];
  expect(places.length).toBeGreaterThan(5000);
  expect(places.filter(({ at }) => !isWithin(pointOf(at), region.bounds))).toEqual([]);
});

test('one network reaches every street, and comes near every place but the parks', () => {
  const { kerbNear } = streetRoutes(map);
  const furtherThan = (km, places) =>
    places
      .filter(({ at }) => straightKm(kerbNear(pointOf(at)), pointOf(at)) > km)
      .map(({ name }) => name);

  expect(furtherThan(0.03, gazetteer.streets)).toEqual([]);
  expect(
    furtherThan(
      0.25,
      gazetteer.landmarks.filter((place) => place.class !== 'park'),
    ),
  ).toEqual([]);
});

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test } from '../../test/machine';
import { serviceSettings, settingsFile } from '../runtime/settings';
import { readSettings } from './settingsFile';

async function read(folder, content, schema = settingsFile) {
  const file = join(folder, 'settings.json');
  await writeFile(file, content);
  return readSettings(schema, file);
}

test('a byte-order mark, comments and a trailing comma are fine', async ({ folder }) => {
  const { fares } = await read(
    folder,
    '\uFEFF{\r\n// From May\r\n"fares": {"van": {"base": 6},},\r\n}',
  );
  expect(fares.van).toEqual({ base: 6, perKm: 2, perMin: 0.3 });
});

test('every wrong setting is named at once', async ({ folder }) => {
  const wrong = {
    publicUrl: 'http://taxi.example',
    trustedProxies: ['nginx'],
    fares: { van: { base: -1 } },
    speed: 30,
  };
  const { message } = await read(folder, JSON.stringify(wrong), serviceSettings).catch(
    (error) => error,
  );
  expect(message.match(/(?<=^ {2})[\w.]+/gm).sort()).toEqual([
    'fares.van.base',
    'issuer',
    'publicUrl',
    'speed',
    'trustedProxies.0',
  ]);
});

test.for([
  ['at 2:17', '{\n"roadFactor": 1,5\n}'],
  ['end of input', ''],
  ['publicUrl: Must be a whole address', '{"publicUrl": "taxi.example"}'],
  ['publicUrl: Must have no path', '{"publicUrl": "https://example.org/taxi"}'],
  ['Save it again as UTF-8', Buffer.from('\uFEFF{}', 'utf16le')],
])('a mistaken file is refused with "%s"', async ([words, content], { folder }) => {
  await expect(read(folder, content)).rejects.toThrow(words);
});

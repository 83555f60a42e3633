import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test } from '../apps/server/test/machine';
import { fromRoot } from '../scripts/shell.js';
import { run } from './run';

const expo = (...args) => run(fromRoot('apps/mobile'), 'npx', 'expo', ...args);

test('the app bundles for iOS and Android, with the phone side of each device module', async ({
  folder,
}) => {
  const platforms = ['ios', 'android'];
  const options = platforms.flatMap((platform) => ['--platform', platform]);
  await expo('export', ...options, '--no-bytecode', '--no-minify', '--output-dir', folder);

  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json')));
  for (const platform of platforms) {
    const bundle = await readFile(join(folder, fileMetadata[platform].bundle));
    expect(bundle.includes('startLocationUpdatesAsync'), platform).toBe(true);
  }
});

test('both phones declare background location, and neither the microphone', async () => {
  const config = JSON.parse(await expo('config', '--type', 'introspect', '--json'));
  const { ios, android } = config._internal.modResults;

  expect(ios.infoPlist).toMatchObject({
    UIBackgroundModes: expect.arrayContaining(['location']),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('position'),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('position'),
  });
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');

  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
    ]),
  );
  expect(permissions).not.toContain('RECORD_AUDIO');
});

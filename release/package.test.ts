import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { demoSession } from '../apps/server/test/demoSignIn';
import { test } from '../apps/server/test/machine';
import { startProgram } from '../apps/server/test/processes';
import { Town } from '../e2e/support/town';
import { fromRoot } from '../scripts/shell.js';
import { run } from './run';

/** A town whose people sign in through the demo's page, as it has no stand-in routes. */
const demoTown = (server) =>
  Town.on(Object.assign(server, { signIn: () => demoSession(server, 'new') }));

test('the packed file installs without Expo, serves the app and completes a ride', async ({
  folder,
}) => {
  const packed = await run(fromRoot(), 'npm', 'pack', '--silent', '--pack-destination', folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--prefer-offline', `./${packed}`);
  const installed = await readdir(join(folder, 'node_modules'));
  expect(installed.filter((name) => /^@?(expo|react)\b/.test(name))).toEqual([]);

  const command = join(folder, 'node_modules/.bin/driving-lessons-taxi');
  const server = await startProgram([command, 'demo', '--port', 0, '--no-simulation'], {
    cwd: folder,
  });
  onTestFinished(() => server.stop());

  const [, script] = /<script src="([^"]+)"/.exec(await server.request({ url: '/' }));
  const reply = await fetch(server.url + script, {
    method: 'HEAD',
    headers: { 'accept-encoding': 'br' },
  });
  expect(reply.headers.get('content-encoding')).toBe('br');

  const town = await demoTown(server);
  town.reviewer = await town.customer();
  await run(folder, command, 'operator', 'grant', town.reviewer.id, '--database', 'data/demo');
  const [rider, driver] = [await town.customer(), await town.driver()];
  await driver.api.changeTerms({ body: { online: true } });
  await driver.ping(town.place(1, 0));

  const { id } = await rider.api.requestRide({
    body: { pickup: town.place(0, 0), destination: town.place(0, 2), carClass: 'economy' },
  });
  await expect.poll(async () => (await driver.api.listOffers()).items).toHaveLength(1);
  const [offer] = (await driver.api.listOffers()).items;
  const { fareEstimate } = await driver.api.acceptOffer({ params: { id: offer.id } });
  for (const status of ['arriving', 'arrived', 'on_trip']) {
    await driver.api.changeStatus({ params: { id }, body: { status } });
  }
  const paid = { status: 'completed', fareCash: fareEstimate, cashReceived: fareEstimate };
  await driver.api.changeStatus({ params: { id }, body: paid });

  expect(await rider.api.getTrip({ params: { id } })).toMatchObject(paid);
  expect(await server.stop()).toMatchObject({ code: 0 });
});

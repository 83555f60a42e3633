import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../apps/server/test/processes';
import { test as base, expect } from './support/fixtures';
import { sees } from './support/gestures';
import { rideAfter } from './support/jobs';
import { Town } from './support/town';

const test = base.extend({
  /** A town on disk, whose server can crash and come back at the same address. */
  town: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'restart-'));
    const start = (...more) =>
      startServer('stand-in', '--empty', '--real-clock', '--database', folder, ...more);
    let server = await start();
    await use(
      Object.assign(await Town.on(server), {
        crash: () => server.stop('SIGKILL'),
        restart: async () => (server = await start('--port', new URL(server.url).port)),
      }),
    );
    await server.stop();
    await rm(folder, { recursive: true });
  },
});

test('an open tracking screen carries on by itself after the server crashes', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving']);
  await driver.ping(town.place(0.5, 0));
  const page = await phone(rider, { path: `tracking/${ride.id}` });
  await expect(page.getByTestId('car')).toBeVisible();

  await town.crash();
  await sees(page, 'No connection');
  await expect(page.getByTestId('car')).toBeVisible();

  await town.restart();
  await driver.api.changeStatus({ params: ride, body: { status: 'arrived' } });
  await sees(page, 'Your car is here');
  await expect(page.getByText('No connection')).toHaveCount(0);
});

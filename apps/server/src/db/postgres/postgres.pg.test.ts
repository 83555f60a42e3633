import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { contentsOf } from '../../../test/contents';
import { log } from '../../../test/database';
import { customerOn, test as base } from '../../../test/machine';
import { cli } from '../../../test/processes';
import { transaction } from '../../runtime/context';
import { Wakeups } from '../../runtime/wakeups';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { appliedMigrations } from '../migrations';
import { openForServer, visitDatabase } from '../open';
import { accounts, sessions } from '../schema/accounts';
import { Relay } from './relay';

const test = base.extend({
  db: async ({ postgresUrl }, use) => {
    const database = await openForServer('serve', postgresUrl, log);
    await use(database.db);
    await database.close();
  },
});

test('processes that start together apply each migration once', async ({ postgresUrl }) => {
  const all = await Promise.all(
    [1, 2, 3, 4, 5].map(() => openForServer('serve', postgresUrl, log)),
  );
  const applied = await appliedMigrations(all[0].db);
  expect(applied).toEqual([...new Set(applied)]);
  await Promise.all(all.map(({ close }) => close()));
});

test('the loser of a deadlock runs again, and its effects happen once', async ({ db }) => {
  const [locked, effect] = [vi.fn(), vi.fn()];
  const lockBoth = (first, second) =>
    transaction({ db }, async (tx) => {
      tx.afterCommit(effect);
      locked(await tx.db.execute(sql`select pg_advisory_xact_lock(${first})`));
      await vi.waitUntil(() => locked.mock.calls.length >= 2, 60_000);
      await tx.db.execute(sql`select pg_advisory_xact_lock(${second})`);
    });

  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);

  expect(locked).toHaveBeenCalledTimes(3);
  expect(effect).toHaveBeenCalledTimes(2);
});

test('each of a thousand wake-ups reaches each process once', async ({ postgresUrl }) => {
  const processes = [new Wakeups(), new Wakeups()];
  const relays = processes.map((wakeups) => new Relay(postgresUrl, wakeups, log));
  await Promise.all(relays.map((relay) => relay.connect()));
  const topics = Array.from({ length: 1000 }, () => `family-link:${randomUUID()}`);
  const heard = processes.map((wakeups) => {
    const woken = [];
    for (const topic of topics) wakeups.listen(topic, () => woken.push(topic));
    return woken;
  });

  for (const topic of topics) processes[0].wake(topic);

  await expect.poll(() => heard).toEqual([topics, topics]);
  await Promise.all(relays.map((relay) => relay.close()));
});

test('servers answer 503 while PostgreSQL is away, then heal, wake-ups included', async ({
  cluster,
  postgresUrl,
  start,
}) => {
  const servers = await Promise.all(
    [1, 2].map(() => start('stand-in', '--empty', '--database', postgresUrl)),
  );
  const { api, token, home } = await customerOn(servers[0]);
  const destination = { ...home, lat: home.lat + 0.01 };
  await api.requestRide({ body: { pickup: home, destination, carClass: 'economy' } });

  await cluster.stop('immediate');
  const unavailable = { status: 503, code: 'unavailable' };
  await expect(api.getMe()).rejects.toMatchObject(unavailable);
  await expect(servers[1].request({ url: '/health' })).rejects.toMatchObject(unavailable);
  await cluster.start();

  // Unless it is woken, the rider's poll outlasts the bystander's.
  const [rider, bystander] = [
    servers[1].client(token),
    (await customerOn(servers[1], 'other')).api,
  ];
  const polls = [];
  for (const [client, wait] of [
    [rider, 25],
    [bystander, 20],
  ]) {
    const { cursor } = await client.listNotifications();
    polls.push(client.listNotifications({ query: { after: cursor, wait } }));
  }
  await servers[0].advance(180_000);

  expect((await Promise.race(polls)).items).toHaveLength(1);
});

test('a backup taken during writes is of one moment', async ({ db, postgresUrl, folder }) => {
  const signUp = () =>
    db.transaction(async (tx) => {
      const id = randomUUID();
      await tx.insert(accounts).values({ id, authId: id });
      await tx.insert(sessions).values({ tokenHash: id, accountId: id, createdAt: new Date() });
    });
  await Promise.all(Array.from({ length: 300 }, signUp));
  let writing = true;
  const writer = (async () => {
    while (writing) await signUp();
  })();

  await visitDatabase(postgresUrl, log, (visited) => backUp(visited, join(folder, 'backup')));
  writing = false;
  await writer;

  await restore(join(folder, 'backup'), folder, log);
  const restored = await visitDatabase(folder, log, contentsOf);
  expect(restored.accounts.length).toBeGreaterThanOrEqual(300);
  expect(restored.sessions).toHaveLength(restored.accounts.length);
});

test('a running embedded database moves to PostgreSQL, and nobody is signed out', async ({
  folder,
  postgresUrl,
  start,
}) => {
  const { api, token, home } = await customerOn(
    await start('stand-in', '--empty', '--database', folder),
  );
  const saved = await api.addPickup({ body: { label: 'Home', place: home } });
  const file = join(folder, 'backup');

  expect(await cli('backup', file, '--database', folder)).toMatchObject({ code: 0, stderr: '' });
  expect(await cli('restore', file, '--database', postgresUrl)).toMatchObject({
    code: 0,
    stderr: '',
  });

  const moved = await start('stand-in', '--empty', '--database', postgresUrl);
  expect((await moved.client(token).listPickups()).items).toEqual([saved]);
});

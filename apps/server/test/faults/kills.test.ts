import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR, plus } from '@dlt/domain/time';
import { expect, onTestFinished } from 'vitest';
import { openForServer, visitDatabase } from '../../src/db/open';
import { importRegion } from '../../src/region/import';
import { loadRegion } from '../../src/region/region';
import { log } from '../database';
import { Drawing, optionsFor, square } from '../extract';
import { test } from '../machine';
import { openTown } from '../openTown';
import { startProgram } from '../processes';
import { breachesIn } from './invariants';
import { Ledger } from './kills/ledger';
import { Line } from './kills/line';
import { mixedLoad } from './kills/load';
import { newDice, options, Tally } from './run';

/** By the server's clock. It comes back to a backlog of timers, and a short life ends amid them. */
const DOWNTIME = 6 * HOUR;
const ANSWERS_PER_LIFE = [15, 30, 100, 150];
const MUST_HAPPEN = ['acknowledged cash records', 'requests cut off, and sent again'];
/** What a kill cuts off is down to timing, so a short run may need more of them to prove anything. */
const SPARE_KILLS = 10;

// The built server on a bare map, since most of a run goes on starting it.
const SERVER = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

async function bareRegion() {
  const drawing = new Drawing();
  for (const half of [400, 800, 1200, 1600])
    drawing.way(square(0, 0, half), { highway: 'residential', name: `Ring ${half}` });
  const settings = await optionsFor(drawing.bytes());
  await importRegion(settings);
  return settings.out;
}

/** The town makes the people, and from then on only keeps the time. */
async function prepare(location, region) {
  const { db, close } = await openForServer('stand-in', location, log);
  const [town, tally] = [await openTown({ db, region: await loadRegion(region) }), new Tally()];
  const run = { town, tally, dice: newDice(), line: new Line(tally), ledger: new Ledger(tally) };
  const rounds = await mixedLoad(run);
  await town.app.close();
  await close();
  return { ...run, rounds };
}

async function survivesKills(location, crash) {
  const region = await bareRegion();
  const { town, tally, dice, line, ledger, rounds } = await prepare(location, region);
  const command = [
    process.execPath,
    SERVER,
    'stand-in',
    '--empty',
    '--port',
    0,
    '--region',
    region,
  ];
  const inDatabase = (work) => visitDatabase(location, log, work);

  /** The phones are let back in only after the audit, so that no repeat can cover up a loss. */
  async function recover({ awaitTimers }) {
    town.ctx.clock.set(plus(town.now(), DOWNTIME));
    const server = await startProgram([
      ...command,
      '--database',
      location,
      '--now',
      town.now().toISOString(),
    ]);
    onTestFinished(() => server.stop('SIGKILL'));
    expect(await inDatabase((db) => ledger.lossesIn(db))).toEqual([]);
    if (awaitTimers)
      await expect.poll(() => inDatabase((db) => breachesIn(db, town.now()))).toEqual([]);
    line.connect(server);
    return server;
  }

  async function liveAndDie(kill) {
    const server = await recover({ awaitTimers: kill % 3 === 0 });
    await line.answered(dice.pick(ANSWERS_PER_LIFE));
    await setTimeout(dice.between(0, 30));
    line.cut();
    tally.add(await crash(server, kill));
  }

  const neverHappened = () => MUST_HAPPEN.filter((what) => tally.of(what) === 0);
  const killsWanted = () => options.KILLS + (neverHappened().length > 0 ? SPARE_KILLS : 0);

  let lastServer;
  await Promise.all([
    ...rounds.map(async (round) => {
      while (!lastServer) await round();
    }),
    (async () => {
      for (let kill = 0; kill < killsWanted(); kill++) await liveAndDie(kill);
      lastServer = await recover({ awaitTimers: true });
    })(),
  ]);
  await lastServer.advance(3 * DAY);

  const misfires = await inDatabase((db) => ledger.misfiresIn(db));
  tally.print('Hard kills');
  expect(misfires).toEqual([]);
  expect(await inDatabase((db) => ledger.lossesIn(db))).toEqual([]);
  expect(neverHappened()).toEqual([]);
}

test(`${options.KILLS} hard kills lose nothing from the embedded database`, ({ folder }) =>
  survivesKills(folder, async (server) => {
    await server.stop('SIGKILL');
    return 'kills of the server';
  }));

test(`${options.KILLS} hard kills lose nothing from PostgreSQL`, ({ cluster, postgresUrl }) =>
  survivesKills(postgresUrl, async (server, kill) => {
    const withPostgres = kill % 2 === 1;
    if (withPostgres) await cluster.stop('immediate');
    await server.stop('SIGKILL');
    if (withPostgres) await cluster.start();
    return withPostgres ? 'kills of PostgreSQL and the server' : 'kills of the server';
  }));

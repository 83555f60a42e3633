import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { expect } from 'vitest';
import { openForServer } from '../../src/db/open';
import { standInSettings } from '../../src/demo/standInSettings';
import { sampleRegion } from '../../src/region/region';
import { bookmark } from '../bookmark';
import { contentsOf } from '../contents';
import { log } from '../database';
import { test as base } from '../machine';
import { openTown } from '../openTown';
import { breachesIn } from './invariants';
import { interleave } from './races/interleave';
import { rivalsIn } from './races/rivals';
import { newDice, options, Tally } from './run';

const test = base.extend({
  town: async ({ postgresUrl }, use) => {
    const { db, close } = await openForServer('stand-in', postgresUrl, log);
    const town = await openTown({
      db,
      region: await sampleRegion(),
      settings: standInSettings.parse({}),
    });
    await use(town);
    await town.app.close();
    await close();
  },
});

/** Every operation held at every point, against every other in its group. */
async function everyRace(town, groups, rewind) {
  const races = [];
  for (const group of groups.map(Object.entries)) {
    for (const [name, first] of group) {
      const { statements, outcomes } = await interleave(town.ctx.db, first);
      expect(outcomes[0], name).toMatchObject({ status: 'fulfilled' });
      await rewind();
      for (const [rivalName, second] of group.filter(([other]) => other !== name)) {
        for (let holdAt = 1; holdAt <= statements; holdAt++) {
          races.push({ title: `While ${name}, ${rivalName}`, sides: [first, second], holdAt });
        }
      }
    }
  }
  return races;
}

async function tablesNaming(db, { id, name }) {
  const tables = Object.entries(await contentsOf(db));
  const names = new RegExp(`${id}|${name}\\b`);
  return tables.flatMap(([table, rows]) => (rows.some((row) => names.test(row)) ? table : []));
}

async function faultsIn(town, { sides, holdAt }, tally) {
  const { db } = town.ctx;
  const { outcomes, deadlocks } = await interleave(db, ...sides, holdAt);
  // A timer passes over a locked row, which the next sweep picks up.
  await town.advance(0);

  const faults = (await breachesIn(db, town.now())).map(({ rule }) => rule);
  if (deadlocks > 0) faults.push('deadlock');
  for (const [index, { reason }] of outcomes.entries()) {
    const { erases } = sides[index];
    tally.add(reason ? `refused as ${reason.code}` : 'went through');
    if (reason && !(reason.status < 500)) faults.push(reason.code ?? reason.message);
    if (erases && !reason)
      faults.push(...(await tablesNaming(db, erases)).map((table) => `still named in ${table}`));
  }
  return faults;
}

// A key puts the whole request in one transaction, which takes other locks.
test.for([
  [
    'with',
    (person) => ({ ...person, api: person.withHeaders({ 'idempotency-key': randomUUID() }) }),
  ],
  ['without', (person) => person],
])('unlike operations race on PostgreSQL, %s idempotency keys', async ([keys, as], { town }) => {
  const [dice, tally, failures] = [newDice(), new Tally(), {}];
  const groups = await rivalsIn(town, as);
  const rewind = await bookmark(town);
  const races = (await everyRace(town, groups, rewind)).map((race) => ({
    ...race,
    turn: dice.between(0, 1),
  }));

  for (const race of sortBy(races, ['turn']).slice(0, options.RACES)) {
    for (const fault of await faultsIn(town, race, tally))
      (failures[`${race.title}: ${fault}`] ??= []).push(race.holdAt);
    tally.add(`races, of ${races.length}`);
    await rewind();
  }

  tally.print(`Races ${keys} idempotency keys`);
  expect(
    Object.entries(failures)
      .map(([what, holds]) => `${what} (held at ${holds})`)
      .sort(),
  ).toEqual([]);
});

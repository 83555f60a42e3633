import { UNFINISHED } from '@dlt/domain/statuses';
import { DAY, MINUTE } from '@dlt/domain/time';
import { expect } from 'vitest';
import { standInSettings } from '../../src/demo/standInSettings';
import { test as base } from '../town';
import { AFTER_HOURS_INTERVAL, Day } from './day/day';
import { departures, MOVES_IN } from './day/lives';
import { watching } from './day/positions';
import { demand } from './day/trips';
import { breachesIn } from './invariants';
import { options } from './run';

const POPULATION = { driver: 48, instructor: 40, customer: 200 };
const MUST_HAPPEN = [
  'ride completed',
  'ride cancelled',
  'lesson completed',
  'lesson cancelled',
  'refused as slot_taken',
  'requests sent twice',
  'phones gone silent',
  'accounts deleted',
  'trips shared with family',
  'getProviderLocation: position shown',
  'getCustomerLocation: position shown',
  'getFamilyLocation: position shown',
];

const test = base.extend({ overrides: { settings: standInSettings.parse({}) } });

async function audit({ town, tally }) {
  expect(await breachesIn(town.ctx.db, town.now()), `At ${town.now().toISOString()}`).toEqual([]);
  tally.add('audits');
}

async function* audits(day) {
  for (;;) {
    yield day.closed ? AFTER_HOURS_INTERVAL : 2 * MINUTE;
    await audit(day);
  }
}

test(`a town's day of ${options.TRIPS} trips keeps every invariant`, async ({ town }) => {
  const day = new Day(town);
  for (const [role, count] of Object.entries(POPULATION)) {
    while (day.everyone(role).length < count) await MOVES_IN[role](day);
  }
  for (const story of [watching, departures, audits]) day.begin(story(day), { background: true });
  day.begin(demand(day, options.TRIPS));
  await day.pass();

  await town.advance(2 * DAY);
  await audit(day);
  const trips = await day.tripsWhere();
  for (const { kind, status, endCause } of trips)
    day.tally.add(`${kind} ${status}${endCause ? `, ${endCause}` : ''}`);
  day.tally.print("A town's day");
  expect(trips).toHaveLength(options.TRIPS);
  expect(trips.filter(({ status }) => UNFINISHED.includes(status))).toEqual([]);
  expect(
    MUST_HAPPEN.filter((what) => day.tally.of(what) === 0),
    'What never happened',
  ).toEqual([]);
});

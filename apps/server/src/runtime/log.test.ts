import { DrizzleQueryError, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test as base } from '../../test/town';
import { createLog } from './log';

const test = base.extend({
  lines: ({}, use) => use([]),
  overrides: ({ lines }, use) => use({ log: createLog({ write: (line) => lines.push(line) }) }),
});

const PRIVATE = 'Flat "B"\n    at 78 Stow Hill';

test.for([
  ['a value of the wrong type', sql`select ${PRIVATE}::int`, '22P02'],
  ['a row that breaks a constraint', sql`insert into users (name) values (${PRIVATE})`, '23502'],
])('%s is logged without what the person sent', async ([, statement, code], { town, lines }) => {
  town.app.get('/fails/:secret', () => town.ctx.db.execute(statement).then());

  await town.app.inject({
    url: '/fails/feed-key?lat=51.58',
    headers: { authorization: 'Bearer their-token' },
  });

  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { route: '/fails/:secret', err: { cause: { code } } },
  ]);
  expect(lines[0]).not.toMatch(/Stow|Flat|51\.58|feed-key|their-token/);
});

test('an outage is logged by its cause alone', ({ lines, overrides: { log } }) => {
  const cause = new Error('Connection terminated');
  log.error({ err: new DrizzleQueryError('select', [], cause) });
  const { level, err } = JSON.parse(lines[0]);
  expect([level, err]).toEqual(['error', { type: 'Error', message: cause.message }]);
});

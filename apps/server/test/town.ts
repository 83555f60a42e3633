import { test as base } from 'vitest';
import { sampleRegion } from '../src/region/region';
import { emptyTables, withTestDatabase } from './database';
import { openTown } from './openTown';

export const test = base.extend({
  database: [({}, use) => withTestDatabase(use), { scope: 'worker' }],
  region: async ({}, use) => use(await sampleRegion()),
  /** Parts of the context to replace. */
  overrides: async ({}, use) => use({}),
  town: async ({ database, region, overrides }, use) => {
    await emptyTables(database);
    const town = await openTown({ db: database.db, region, ...overrides });
    await use(town);
    await town.app.close();
  },
});

import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { log } from '../../../test/database';
import { lessonAt } from '../../../test/jobs';
import { startCluster } from '../../../test/postgres';
import { test as base } from '../../../test/town';
import { openForServer } from '../../db/open';
import { notifications } from '../../db/schema/notifications';
import { updateRetry } from './queries';

const test = base.extend({
  overrides: async ({}, use) => {
    const cluster = await startCluster();
    const { db, close } = await openForServer('stand-in', cluster.url, log);
    await use({ db });
    await close();
    await cluster.remove();
  },
});

test('marking a batch as sent never waits for a deletion that holds one of them', async ({
  town,
}) => {
  const { db } = town.ctx;
  await lessonAt(town, 'confirmed');
  const unsent = await db.update(notifications).set({ retryAt: town.now() }).returning();
  const ids = unsent.map(({ id }) => id);

  await db.transaction(async (deletion) => {
    await deletion.delete(notifications).where(eq(notifications.id, ids[0]));
    await updateRetry(db, ids, { retryAt: null });
  });

  expect(await db.select().from(notifications)).toMatchObject([{ id: ids[1], retryAt: null }]);
});

import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../test/town';
import { explain } from './explain';

test("a failed statement is told by the database's reason, without its values", async ({
  town,
}) => {
  const statement = sql`insert into absent values (${'78 Stow Hill'})`;
  expect(await town.ctx.db.execute(statement).catch(explain)).toBe(
    'The database failed: relation "absent" does not exist.',
  );
});

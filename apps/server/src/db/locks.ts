import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { users } from './schema/accounts';

/** Makes one person's transactions take turns, for limits that count their rows. */
export async function lockUser(db: Db, id: string): Promise<void> {
  await db.select({ id: users.id }).from(users).where(eq(users.id, id)).for('no key update');
}

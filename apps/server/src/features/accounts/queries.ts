import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accounts, users } from '../../db/schema/accounts';
import { providers } from '../../db/schema/providers';

export type UserRow = typeof users.$inferSelect;

interface Profile {
  user: UserRow;
  account: typeof accounts.$inferSelect;
  provider: typeof providers.$inferSelect | null;
}

export async function selectUser(db: Db, id: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.id, id));
  return user;
}

export async function selectProfile(db: Db, id: string): Promise<Profile | undefined> {
  const [profile] = await db
    .select({ user: users, account: accounts, provider: providers })
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .leftJoin(providers, eq(providers.userId, users.id))
    .where(eq(users.id, id));
  return profile;
}

/** An existing profile takes only the name and the phone number. */
export async function upsertUser(db: Db, user: typeof users.$inferInsert): Promise<void> {
  await db
    .insert(users)
    .values(user)
    .onConflictDoUpdate({ target: users.id, set: { name: user.name, phone: user.phone } });
}

export async function updateUser(db: Db, id: string, changes: Partial<UserRow>): Promise<void> {
  await db.update(users).set(changes).where(eq(users.id, id));
}

import { and, eq, ne } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { onlyRow } from '../../db/rows';
import { accounts, sessions } from '../../db/schema/accounts';

/** Answers with the account's id. `operator` stays as it was unless it is given. */
export async function upsertAccount(
  db: Db,
  account: { authId: string; operator?: boolean },
): Promise<string> {
  const rows = await db
    .insert(accounts)
    .values(account)
    .onConflictDoUpdate({ target: accounts.authId, set: account })
    .returning({ id: accounts.id });
  return onlyRow(rows).id;
}

export async function insertSession(db: Db, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteOtherSessions(
  db: Db,
  accountId: string,
  keptHash: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.accountId, accountId), ne(sessions.tokenHash, keptHash)));
}

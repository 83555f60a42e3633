import { sql } from 'drizzle-orm';
import { visitDatabase } from '../db/open';
import { accounts, users } from '../db/schema/accounts';
import { createLog } from '../runtime/log';
import { SetupError } from '../runtime/setupError';

export async function setOperator(
  database: string,
  userId: string,
  operator: boolean,
): Promise<void> {
  const { rows } = await visitDatabase(database, createLog(), (db) =>
    db.execute<{ name: string | null }>(sql`
      update ${accounts} set operator = ${operator} where ${accounts.id} = ${userId}
      returning (select ${users.name} from ${users} where ${users.id} = ${accounts.id})`),
  );
  const [account] = rows;
  if (!account) throw new SetupError(`Nobody has the id ${userId}. The app shows it in Settings.`);
  console.log(`${account.name ?? userId} is ${operator ? 'now' : 'no longer'} an operator.`);
}

import { plus, SECOND } from '@dlt/domain/time';
import { and, eq, getTableColumns, getTableName, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isDatabaseAway } from '../db/failures';
import { transaction, type Context, type Tx } from './context';

const RETRY_DELAY = 10 * SECOND;

/** One row's timer failed, and has been set again for a little later. */
export class Postponed extends Error {}

/** A timer that is a column, so that it survives a restart and fires once across processes. */
export interface Deadline {
  column: PgColumn;
  /** Fires the earliest row that is due, and says whether there was one. */
  fireNext(ctx: Context): Promise<boolean>;
}

/**
 * Calls `fire` with each row, locked, whose `field` has passed. The field is cleared in the same
 * transaction, and `fire` may set it again. The column needs an index.
 */
export function deadline<Table extends PgTable>(
  table: Table,
  field: keyof Table['$inferSelect'] & string,
  fire: (tx: Tx, row: Table['$inferSelect']) => Promise<void>,
): Deadline {
  const anyTable: PgTable = table;
  const columns = getTableColumns(anyTable);
  const column = columns[field];
  const [keyField, key] = Object.entries(columns).find(([, { primary }]) => primary) ?? [];
  if (!column || !keyField || !key) throw new Error('A deadline needs a one-column primary key');

  const isDue = ({ clock }: Context): SQL => lte(column, clock.now());

  return {
    column,
    async fireNext(ctx) {
      let thisRow: SQL | undefined;
      try {
        return await transaction(ctx, async (tx) => {
          const [row] = await tx.db
            .select()
            .from(anyTable)
            .where(isDue(tx))
            .orderBy(column)
            .limit(1)
            .for('no key update', { skipLocked: true });
          if (!row) return false;
          thisRow = eq(key, row[keyField]);
          await tx.db
            .update(anyTable)
            .set({ [field]: null })
            .where(thisRow);
          await fire(tx, row);
          return true;
        });
      } catch (cause) {
        if (!thisRow || isDatabaseAway(cause)) throw cause;
        // Left as the earliest, it would be picked every time and no other row would fire.
        await ctx.db
          .update(anyTable)
          .set({ [field]: plus(ctx.clock.now(), RETRY_DELAY) })
          .where(and(thisRow, isDue(ctx)));
        throw new Postponed(`The timer ${getTableName(anyTable)}.${field} failed`, { cause });
      }
    },
  };
}

interface Pending {
  deadline: Deadline;
  dueAt: Date;
}

/** The deadlines that have a row waiting, earliest first, from one statement. */
export async function pendingDeadlines({ db }: Context, deadlines: Deadline[]): Promise<Pending[]> {
  const earliest = deadlines.map(({ column }) => sql`(select min(${column}) from ${column.table})`);
  const { rows } = await db.execute<{ due: (string | null)[] }>(
    sql`select json_build_array(${sql.join(earliest, sql`, `)}) as due`,
  );
  return deadlines
    .flatMap((deadline, index) => {
      const due = rows[0]?.due[index];
      return due ? { deadline, dueAt: new Date(due) } : [];
    })
    .sort((a, b) => a.dueAt.getTime() - b.dueAt.getTime());
}

/** Tidying that needs no exact moment. */
export type Chore = (ctx: Context) => Promise<void>;

export function purgeAfter(column: PgColumn, milliseconds: number): Chore {
  return async ({ db, clock }) => {
    await db.delete(column.table).where(lt(column, plus(clock.now(), -milliseconds)));
  };
}

import type { SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import pg from 'pg';

interface Rows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** The one query interface, over either database. */
export type Db = PgDatabase<Rows>;

/** As much of a database as a command can use while a server has it open. */
export interface Statements {
  execute<Row extends Record<string, unknown>>(statement: SQL): Promise<{ rows: Row[] }>;
}

export interface Database {
  db: Db;
  /** For work that depends on the state of its connection, such as a lock or a cursor. */
  onOneConnection<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const queryBuilder = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' });

// A lost connection fails its own queries, and the pool replaces it.
const leaveToThePool = (): void => {};

export function pooledDatabase(config: pg.PoolConfig): Database {
  const pool = new pg.Pool(config)
    .on('error', leaveToThePool)
    .on('connect', (connection) => connection.on('error', leaveToThePool));
  const builders = new WeakMap<pg.PoolClient, Db>();

  const onOneConnection: Database['onOneConnection'] = async (work) => {
    const connection = await pool.connect();
    const builder = builders.get(connection) ?? queryBuilder(connection);
    builders.set(connection, builder);
    try {
      return await work(builder);
    } finally {
      connection.release();
    }
  };

  const db = queryBuilder(pool);
  // Drizzle's own never gives back a connection whose BEGIN failed, so outages would drain the pool.
  db.transaction = (work, options) => onOneConnection((one) => one.transaction(work, options));
  return { db, onOneConnection, close: () => pool.end() };
}

import { once } from 'node:events';
import { request, type IncomingMessage, type RequestListener } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { SetupError } from '../../runtime/setupError';
import type { Database, Statements } from '../database';
import { withSocketOf } from './folderLock';

// Only one process can open an embedded database. Commands such as `backup` send it their
// statements over its lock's socket, which only the owner of the files can reach.

export function answerVisitors(opening: Promise<Database>): RequestListener {
  return async (statement, answer) => {
    try {
      const { db } = await opening;
      const { rows } = await db.execute(sql.raw(await text(statement)));
      answer.end(JSON.stringify({ rows }));
    } catch (error) {
      answer.writeHead(500).end(String((error as Error).cause ?? error));
    }
  };
}

export function throughHolder<Result>(
  folder: string,
  work: (db: Statements) => Promise<Result>,
): Promise<Result> {
  const dialect = new PgDialect({ casing: 'snake_case' });
  return withSocketOf(folder, (socketPath) =>
    work({
      async execute<Row>(statement: SQL) {
        const sent = request({ socketPath, method: 'POST', agent: false });
        sent.end(dialect.sqlToQuery(statement.inlineParams()).sql);
        const [answer] = (await once(sent, 'response')) as [IncomingMessage];
        if (answer.statusCode !== 200) {
          throw new SetupError(`The running server could not do that: ${await text(answer)}`);
        }
        return (await json(answer)) as { rows: Row[] };
      },
    }),
  );
}

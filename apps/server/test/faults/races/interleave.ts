import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { vi } from 'vitest';

const DEADLOCK = '40P01';
const LOCKS_OR_UNLOCKS = /^(insert|update|delete|commit)| for (no key )?update/;
const SOMEONE_WAITS = 'select from pg_locks where not granted';

async function untilDoneOrBlocked(db, work) {
  let done = false;
  void work.finally(() => (done = true));
  while (!done && (await db.execute(SOMEONE_WAITS)).rows.length === 0)
    await Promise.race([work, setTimeout(5)]);
}

const settled = async (work) => (await Promise.allSettled([work()]))[0];

/**
 * Holds `first` before one of its locks, writes or commits, counted from 1, while `second` gets as
 * far as it can. A window that a stress test might never hit is then hit every time.
 */
export async function interleave(db, first, second, holdAt) {
  const { query } = pg.Client.prototype;
  const seen = { statements: 0, deadlocks: 0 };
  let rival;

  async function inTransaction(client, args) {
    if (!rival && LOCKS_OR_UNLOCKS.test(args[0].text) && ++seen.statements === holdAt) {
      rival = Promise.resolve(second).then(settled);
      await untilDoneOrBlocked(db, rival);
    }
    return query.apply(client, args).catch((error) => {
      if (error.code === DEADLOCK) seen.deadlocks++;
      throw error;
    });
  }

  // The pool passes a callback with the statements that stand alone.
  const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    return typeof args.at(-1) === 'function' ? query.apply(this, args) : inTransaction(this, args);
  });
  const outcomes = [await settled(first), await rival];
  spy.mockRestore();
  return { ...seen, outcomes };
}

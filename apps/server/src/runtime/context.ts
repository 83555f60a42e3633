import type { NotificationSender } from '@dlt/domain/notificationGateway';
import type { Logger } from 'pino';
import type { Db } from '../db/database';
import { lostARace } from '../db/failures';
import type { Region } from '../region/region';
import type { Clock } from './clock';
import type { Issuer } from './issuer';
import type { Settings } from './settings';
import type { Topic, Wakeups } from './wakeups';

/** The outside world, as a service sees it. */
export interface Context {
  db: Db;
  clock: Clock;
  region: Region;
  settings: Settings;
  issuer: Issuer;
  gateway: NotificationSender;
  wakeups: Wakeups;
  log: Logger;
}

/** It is given the context from outside the transaction, which has ended by then. */
type Effect = (ctx: Context) => void;

/** A context whose `db` is an open transaction. */
export interface Tx extends Context {
  afterCommit(effect: Effect): void;
}

const MAX_TRIES = 4;

/**
 * Runs `work` atomically, and again if it loses a deadlock, so whatever it does outside the
 * database belongs in `afterCommit`. Inside another transaction it is a savepoint.
 */
export async function transaction<Result>(
  ctx: Context | Tx,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt(ctx, work);
    } catch (error) {
      if ('afterCommit' in ctx || tries === MAX_TRIES || !lostARace(error)) throw error;
    }
  }
}

async function attempt<Result>(
  ctx: Context | Tx,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const effects: Effect[] = [];
  const result = await ctx.db.transaction((db) =>
    work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }),
  );
  for (const effect of effects) {
    if ('afterCommit' in ctx) ctx.afterCommit(effect);
    else effect(ctx);
  }
  return result;
}

export function wakeAfterCommit(tx: Tx, ...topics: Topic[]): void {
  tx.afterCommit(() => topics.forEach((topic) => tx.wakeups.wake(topic)));
}

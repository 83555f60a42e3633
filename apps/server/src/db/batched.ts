import { lull } from '../runtime/lull';
import { isDatabaseAway } from './failures';

const MAX_BATCH = 500;

interface Request<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Turns work on many items into a function of one. Each context has one batch in flight, and
 * whatever arrives meanwhile goes in the next. `run` answers in the order of its items, and must be
 * safe to repeat after it has failed.
 */
export function batched<Context extends object, Item, Result>(
  run: (context: Context, items: Item[]) => Promise<Result[]>,
): (context: Context, item: Item) => Promise<Result> {
  const queues = new WeakMap<Context, Request<Item, Result>[]>();

  async function settle(context: Context, batch: Request<Item, Result>[]): Promise<void> {
    try {
      const items = batch.map(({ item }) => item);
      const results = await run(context, items);
      batch.forEach(({ resolve }, index) => resolve(results[index] as Result));
    } catch (error) {
      if (batch.length === 1 || isDatabaseAway(error)) {
        return batch.forEach(({ reject }) => reject(error));
      }
      // Each is tried alone, so that a bad item fails nobody else.
      await Promise.all(batch.map((request) => settle(context, [request])));
    }
  }

  async function drain(context: Context, queue: Request<Item, Result>[]): Promise<void> {
    queues.set(context, queue);
    while (queue.length > 0) {
      // The embedded database blocks the event loop, so this is when other requests get in.
      await lull();
      await settle(context, queue.splice(0, MAX_BATCH));
    }
    queues.delete(context);
  }

  return (context, item) =>
    new Promise((resolve, reject) => {
      const request = { item, resolve, reject };
      const queue = queues.get(context);
      if (queue) queue.push(request);
      else void drain(context, [request]);
    });
}

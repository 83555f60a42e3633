import { setImmediate, setTimeout } from 'node:timers/promises';
import { between, latest, MINUTE } from '@dlt/domain/time';
import type { StillClock } from './clock';
import type { Context } from './context';
import { pendingDeadlines, type Chore, type Deadline } from './deadlines';

export interface Schedule {
  deadlines: Deadline[];
  chores: Chore[];
}

const SWEEP_INTERVAL = 250;
const CHORE_INTERVAL = MINUTE;

/** Fires deadlines as they pass, until the returned function is called. */
export function startSweeping(ctx: Context, { deadlines, chores }: Schedule): () => Promise<void> {
  let running = true;
  let choresDoneAt = new Date(0);
  // A failure leaves its row due, so the next sweep tries it again.
  const report = (err: unknown): void => ctx.log.error({ err }, 'A timer failed');

  async function drain(deadline: Deadline): Promise<void> {
    // The embedded database blocks the event loop, so let requests in between rows.
    while (running && (await deadline.fireNext(ctx))) await setImmediate();
  }

  async function sweep(): Promise<void> {
    for (const { deadline, dueAt } of await pendingDeadlines(ctx, deadlines)) {
      if (dueAt <= ctx.clock.now()) await drain(deadline).catch(report);
    }
    if (between(choresDoneAt, ctx.clock.now()) < CHORE_INTERVAL) return;
    choresDoneAt = ctx.clock.now();
    for (const chore of chores) await chore(ctx).catch(report);
  }

  const loop = (async () => {
    while (running) {
      await sweep().catch(report);
      await setTimeout(SWEEP_INTERVAL);
    }
  })();

  return () => {
    running = false;
    return loop;
  };
}

/** Moves a still clock to `target`, firing each deadline on the way at its own time. */
export async function advanceTo(
  ctx: Context & { clock: StillClock },
  { deadlines, chores }: Schedule,
  target: Date,
): Promise<void> {
  for (;;) {
    const [next] = await pendingDeadlines(ctx, deadlines);
    if (!next || next.dueAt > target) break;
    ctx.clock.set(latest(ctx.clock.now(), next.dueAt));
    await next.deadline.fireNext(ctx);
    await setImmediate();
  }
  ctx.clock.set(target);
  for (const chore of chores) await chore(ctx);
}

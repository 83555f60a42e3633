import { setImmediate } from 'node:timers/promises';
import { between, latest, MINUTE, plus } from '@dlt/domain/time';
import type { SettableClock } from './clock';
import type { Context } from './context';
import { pendingDeadlines, type Chore, type Deadline } from './deadlines';

export interface Schedule {
  deadlines: Deadline[];
  chores: Chore[];
}

const SWEEP_INTERVAL = 250;
const CHORE_INTERVAL = MINUTE;

/** Fires deadlines as they pass, and does the chores. */
export class Sweeper {
  private running = false;
  private timer?: NodeJS.Timeout;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private choresDoneAt = new Date(0);

  constructor(
    private readonly ctx: Context,
    private readonly schedule: Schedule,
  ) {}

  start(): void {
    this.running = true;
    this.timer = setTimeout(async () => {
      await this.inTurn(() => this.sweep()).catch(this.report);
      if (this.running) this.timer?.refresh();
    }, SWEEP_INTERVAL);
  }

  async stop(): Promise<void> {
    this.running = false;
    clearTimeout(this.timer);
    await this.lastTurn;
  }

  /** Puts the context's clock forward between two sweeps, and answers with the new time. */
  advance(clock: SettableClock, milliseconds: number): Promise<Date> {
    return this.inTurn(async () => {
      await advanceTo({ ...this.ctx, clock }, this.schedule, plus(clock.now(), milliseconds));
      return clock.now();
    });
  }

  private readonly report = (err: unknown): void => this.ctx.log.error({ err }, 'A sweep failed');

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  private async sweep(): Promise<void> {
    const { ctx, schedule } = this;
    for (const { deadline, dueAt } of await pendingDeadlines(ctx, schedule.deadlines)) {
      if (dueAt > ctx.clock.now()) break;
      // The embedded database blocks the event loop, so let requests in between rows.
      while (this.running && (await deadline.fireNext(ctx))) await setImmediate();
    }
    if (between(this.choresDoneAt, ctx.clock.now()) < CHORE_INTERVAL) return;
    this.choresDoneAt = ctx.clock.now();
    for (const chore of schedule.chores) await chore(ctx).catch(this.report);
  }
}

/** Moves the clock to `target`, firing each deadline on the way at its own time. */
export async function advanceTo(
  ctx: Context & { clock: SettableClock },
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

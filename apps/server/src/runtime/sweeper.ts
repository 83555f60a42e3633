import { between, latest, MINUTE, plus } from '@dlt/domain/time';
import type { SettableClock } from './clock';
import type { Context } from './context';
import { pendingDeadlines, Postponed, type Chore, type Deadline } from './deadlines';
import { repeat } from './repeat';

export interface Schedule {
  deadlines: Deadline[];
  chores: Chore[];
}

const SWEEP_INTERVAL = 250;
const CHORE_INTERVAL = MINUTE;

/** Fires deadlines as they pass, and does the chores. */
export class Sweeper {
  private stopping = false;
  private stopRepeating?: () => Promise<void>;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private choresDoneAt = new Date(0);

  constructor(
    private readonly ctx: Context,
    private readonly schedule: Schedule,
  ) {}

  start(): void {
    this.stopRepeating = repeat(SWEEP_INTERVAL, () =>
      this.inTurn(() => this.sweep()).catch(this.report),
    );
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.stopRepeating?.();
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

  private async drain(deadline: Deadline): Promise<void> {
    while (!this.stopping) {
      try {
        if (!(await deadline.fireNext(this.ctx))) return;
      } catch (error) {
        if (!(error instanceof Postponed)) throw error;
        this.report(error);
      }
    }
  }

  private async sweep(): Promise<void> {
    const { ctx, schedule } = this;
    for (const { deadline, dueAt } of await pendingDeadlines(ctx, schedule.deadlines)) {
      if (dueAt > ctx.clock.now()) break;
      await this.drain(deadline);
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
  }
  ctx.clock.set(target);
  for (const chore of chores) await chore(ctx);
}

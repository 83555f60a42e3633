import { spanOn } from '@dlt/domain/openTime';
import { clip, subtract } from '@dlt/domain/spans';
import { nextQuarter } from '@dlt/domain/starts';
import type { TimeEdit } from '@/store/diary';
import type { Day, Minutes } from './layout';

/** A point on the grid, each way from 0 to 1. */
export interface Spot {
  across: number;
  down: number;
}

/** The same hours on one or more days, to be opened or closed. */
export interface Stroke extends Minutes {
  action: TimeEdit['action'];
  days: Day[];
}

export const TAP_MINUTES = 60;
export const DRAG_MINUTES = 30;

const cellAt = (share: number, cells: number): number =>
  Math.max(0, Math.min(cells - 1, Math.floor(share * cells)));

/** The rectangle between two spots, in whole steps. Begun on open time it removes; else it adds. */
export function strokeBetween(
  first: Spot,
  last: Spot,
  step: number,
  { days, shown }: { days: Day[]; shown: Minutes },
): Stroke {
  const minutes = shown.to - shown.from;
  const columns = [first, last].map(({ across }) => cellAt(across, days.length));
  const rows = [first, last].map(({ down }) => cellAt(down, minutes / step));
  const crossed = days.slice(Math.min(...columns), Math.max(...columns) + 1);
  const firstMinute = shown.from + first.down * minutes;
  const beganOnOpenTime = days[cellAt(first.across, days.length)]?.blocks.some(
    ({ kind, from, to }) => kind === 'open' && from <= firstMinute && firstMinute < to,
  );
  return {
    action: beganOnOpenTime ? 'remove' : 'add',
    // Sweeping across the week must not undo a day off by accident.
    days: crossed.length > 1 ? crossed.filter(({ off }) => !off) : crossed,
    from: shown.from + Math.min(...rows) * step,
    to: shown.from + (Math.max(...rows) + 1) * step,
  };
}

/** What a stroke changes. It goes around lessons, private entries and the past. */
export function editOf({ action, days, from, to }: Stroke, now: Date, timeZone: string): TimeEdit {
  const spans = days.flatMap(({ date, blocks }) => {
    const covered = spanOn(date, from, to, timeZone);
    return action === 'add'
      ? subtract(
          [covered],
          blocks.filter(({ kind }) => kind !== 'travel'),
        )
      : clip(
          blocks.filter(({ kind }) => kind === 'open'),
          covered,
        );
  });
  return { action, spans: clip(spans, { start: nextQuarter(now.getTime()), end: Infinity }) };
}

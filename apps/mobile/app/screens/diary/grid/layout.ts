import { datesOfWeek, MINUTES_PER_DAY, wallClockAt, type LocalDate } from '@dlt/domain/calendar';
import type { DaysOff, DiaryWeek, RunStop } from '@dlt/domain/contract/availability';
import { wholeDays } from '@dlt/domain/openTime';
import { clip, spanOf, type Span } from '@dlt/domain/spans';

export const BLOCK_KINDS = ['open', 'requested', 'confirmed', 'private', 'travel'] as const;
export type BlockKind = (typeof BLOCK_KINDS)[number];

/** Minutes of the day on the region's clocks, which is what the grid's rows show. */
export interface Minutes {
  from: number;
  to: number;
}

interface Item extends Span {
  kind: BlockKind;
  /** The lesson or private entry that it stands for. */
  stop?: RunStop;
}

export type Block = Item & Minutes;

export interface Day {
  date: LocalDate;
  off?: DaysOff;
  /** In the order in which they are drawn, each over the last. */
  blocks: Block[];
}

const USUAL_HOURS: Minutes = { from: 7 * 60, to: 21 * 60 };

function kindOf({ lesson }: RunStop): BlockKind {
  if (!lesson) return 'private';
  return lesson.status === 'requested' ? 'requested' : 'confirmed';
}

function itemsOf({ open, stops }: DiaryWeek): Item[] {
  return [
    ...open.map(({ start, end }): Item => ({ ...spanOf(start, end), kind: 'open' })),
    ...stops.map(({ leaveBy, start }): Item => ({
      ...spanOf(leaveBy ?? start, start),
      kind: 'travel',
    })),
    ...stops.map((stop): Item => ({ ...spanOf(stop.start, stop.end), kind: kindOf(stop), stop })),
  ];
}

/** The week as seven columns. What runs past midnight is cut there. */
export function daysOf(week: DiaryWeek, timeZone: string): Day[] {
  const items = itemsOf(week);
  return datesOfWeek(week.monday).map((date) => {
    const day = wholeDays(date, date, timeZone);
    const minuteAt = (instant: number): number =>
      instant === day.end ? MINUTES_PER_DAY : wallClockAt(new Date(instant), timeZone).minuteOfDay;
    return {
      date,
      off: week.daysOff.find(({ from, to }) => from <= date && date <= to),
      blocks: items.flatMap((item) =>
        clip([item], day).map((part) => ({
          ...item,
          ...part,
          from: minuteAt(part.start),
          to: minuteAt(part.end),
        })),
      ),
    };
  });
}

/** The usual working hours, stretched to whole hours around anything earlier or later. */
export function hoursToShow(days: Day[]): Minutes {
  const all = [USUAL_HOURS, ...days.flatMap(({ blocks }) => blocks)];
  return {
    from: Math.floor(Math.min(...all.map(({ from }) => from)) / 60) * 60,
    to: Math.ceil(Math.max(...all.map(({ to }) => to)) / 60) * 60,
  };
}

export const PIXELS_PER_MINUTE = 0.8;

export function placeOf({ from, to }: Minutes, shown: Minutes): { top: number; height: number } {
  return { top: (from - shown.from) * PIXELS_PER_MINUTE, height: (to - from) * PIXELS_PER_MINUTE };
}

export const USUAL_HEIGHT = placeOf(USUAL_HOURS, USUAL_HOURS).height;

import { freeStarts, nextQuarter, type Wish } from '@dlt/domain/starts';
import { DAY, HOUR } from '@dlt/domain/time';
import type { Context } from '../../runtime/context';
import { selectDiaryTime } from './diaryQueries';
import type { Candidate } from './instructorQueries';
import { diaryOf, windowOn, type Learner } from './readDiary';

const FIRST_STRIDE = HOUR;
const STRIDE_GROWTH = 8;
/** Keeps each statement short, since pings wait behind it on the embedded database. */
const LONGEST_STRIDE = 7 * DAY;

/** The hunt for one instructor's next free start. */
export interface Hunt {
  instructor: Candidate;
  /** Nothing is free before this. Once settled it is the start, or Infinity for none. */
  from: number;
  settled: boolean;
  /** How much of the diary the next look reads. */
  stride: number;
}

interface Goal {
  wish: Wish;
  learner: Learner;
  until: number;
}

function giveUpPast(until: number, hunt: Hunt): Hunt {
  return hunt.from < until ? hunt : { ...hunt, from: Infinity, settled: true };
}

async function lookFurther(ctx: Context, hunts: Hunt[], goal: Goal): Promise<Hunt[]> {
  const windowOf = ({ from, stride }: Hunt) => ({ start: from, end: from + stride });
  const times = await selectDiaryTime(
    ctx.db,
    hunts.map((hunt) => windowOn(ctx, hunt.instructor, windowOf(hunt))),
  );
  return hunts.flatMap((hunt, index) => {
    const [window, time] = [windowOf(hunt), times[index]];
    if (!time) return [];
    const [start] = freeStarts(
      diaryOf(ctx, hunt.instructor, time, goal.learner),
      goal.wish,
      window,
    );
    return giveUpPast(goal.until, {
      instructor: hunt.instructor,
      from: start ?? Math.max(window.end, time.nextOpen ?? Infinity),
      settled: start !== undefined,
      stride: Math.min(hunt.stride * STRIDE_GROWTH, LONGEST_STRIDE),
    });
  });
}

/**
 * The first `count` instructors as `rank` orders them, each with their next free start. Ranking
 * begins from the earliest that each could be free, and only the diaries of those who then lead
 * are read, so a page costs little more in a town with ten times the instructors.
 */
export async function huntNextStarts(
  ctx: Context,
  candidates: Candidate[],
  { count, rank, ...goal }: Goal & { count: number; rank: (hunts: Hunt[]) => Hunt[] },
): Promise<Hunt[]> {
  let hunts = candidates.map((instructor) => {
    const from = nextQuarter(instructor.openFrom ?? Infinity);
    return giveUpPast(goal.until, { instructor, from, settled: false, stride: FIRST_STRIDE });
  });
  let lead = count;
  for (;;) {
    const ranked = rank(hunts);
    const first = ranked.slice(0, count);
    if (first.every(({ settled }) => settled)) return first;

    // Newcomers at the front mean that the leaders keep falling back, so the next look is wider.
    const hasNewcomers = first.some(({ settled, stride }) => !settled && stride === FIRST_STRIDE);
    const unsure = new Set(
      (hasNewcomers ? ranked.slice(0, lead) : first).filter(({ settled }) => !settled),
    );
    lead += count;
    hunts = [
      ...ranked.filter((hunt) => !unsure.has(hunt)),
      ...(await lookFurther(ctx, [...unsure], goal)),
    ];
  }
}

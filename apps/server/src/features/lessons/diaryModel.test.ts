import { HOUR, MINUTE } from '@dlt/domain/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { book, setStatus, startsFor } from '../../../test/diaries';
import { test } from '../../../test/town';

// The model is one day as a row of quarter hours, and two places 19 minutes apart.
const DATE = '2027-12-07';
const QUARTERS = Array.from({ length: 32 }, (_, quarter) => quarter);
const KM_NORTH = { south: -3.3, north: 3.3 };
const DRIVE_MIN = 19;

const instantOf = (quarter) =>
  new Date(Date.parse(`${DATE}T08:00Z`) + quarter * 15 * MINUTE).toISOString();
const spanOf = ({ first, length }) => ({ start: instantOf(first), end: instantOf(first + length) });
const quartersOf = ({ first, length }) => Array.from({ length }, (_, index) => first + index);

class Model {
  offered = new Set();
  lessons = [];

  constructor(breakMin) {
    this.breakMin = breakMin;
  }

  isBooked(quarter) {
    return this.lessons.some((lesson) => quartersOf(lesson).includes(quarter));
  }

  fits(wish, moving) {
    const leavesRoom = (other) => {
      const apart = Math.max(
        wish.first - other.first - other.length,
        other.first - wish.first - wish.length,
      );
      return apart * 15 >= this.breakMin + (other.place === wish.place ? 0 : DRIVE_MIN);
    };
    return (
      quartersOf(wish).every((quarter) => this.offered.has(quarter)) &&
      this.lessons.every((other) => other === moving || leavesRoom(other))
    );
  }

  slots() {
    const isOpen = (quarter) => this.offered.has(quarter) && !this.isBooked(quarter);
    const open = QUARTERS.filter((quarter) => isOpen(quarter) && !isOpen(quarter - 1)).map(
      (first) => ({
        first,
        length: [...QUARTERS, QUARTERS.length].find((n) => !isOpen(first + n)),
      }),
    );
    return [...open, ...this.lessons]
      .sort((a, b) => a.first - b.first)
      .map((slot) => ({ ...spanOf(slot), booked: 'id' in slot }));
  }
}

/** The server must accept exactly what the model allows, and refuse the rest as a conflict. */
async function agree(isAllowed, attempt, apply) {
  if (isAllowed) apply(await attempt);
  else await expect(attempt).rejects.toMatchObject({ status: 409 });
}

function stepsOn(town, instructor, learner, model) {
  const lessonNumber = (which) => model.lessons[which % model.lessons.length];
  const keep = (stays) => (model.lessons = model.lessons.filter(stays));

  async function lookUp(wish, moving) {
    const [pickup, durationMin] = [town.place(KM_NORTH[wish.place], 0), wish.length * 15];
    const query = { ...pickup, from: DATE, to: DATE, durationMin, moving: moving?.id };
    expect((await startsFor(learner, instructor, query)).map(({ start }) => start)).toEqual(
      QUARTERS.filter((first) => model.fits({ ...wish, first }, moving)).map(instantOf),
    );
    return { start: instantOf(wish.first), durationMin, pickup };
  }

  return {
    add: ({ range }) =>
      agree(
        !quartersOf(range).some((quarter) => model.offered.has(quarter)),
        instructor.api.addSlot({ body: spanOf(range) }),
        () => quartersOf(range).forEach((quarter) => model.offered.add(quarter)),
      ),
    remove: ({ range }) =>
      agree(
        !quartersOf(range).some((quarter) => model.isBooked(quarter)),
        instructor.api.removeTime({ query: spanOf(range) }),
        () => quartersOf(range).forEach((quarter) => model.offered.delete(quarter)),
      ),
    async book({ wish }) {
      const attempt = book(town, instructor, '', { ...(await lookUp(wish)), learner });
      await agree(model.fits(wish), attempt, ({ id }) => model.lessons.push({ ...wish, id }));
    },
    async move({ wish, which }) {
      const lesson = lessonNumber(which);
      if (!lesson) return;
      const change = { params: { id: lesson.id }, body: await lookUp(wish, lesson) };
      const accepted =
        lesson.accepted && wish.first === lesson.first && wish.length === lesson.length;
      await agree(model.fits(wish, lesson), learner.api.changeLesson(change), () =>
        Object.assign(lesson, wish, { accepted }),
      );
    },
    async accept({ which }) {
      const lesson = lessonNumber(which);
      if (!lesson || lesson.accepted) return;
      await setStatus(instructor, lesson, 'confirmed');
      lesson.accepted = true;
    },
    async cancel({ which }) {
      const lesson = lessonNumber(which);
      if (!lesson) return;
      await setStatus(learner, lesson, 'cancelled');
      keep((other) => other !== lesson);
    },
    async expire() {
      await town.advance(12 * HOUR);
      keep(({ accepted }) => accepted);
    },
  };
}

const first = fc.constantFrom(...QUARTERS);
const step = fc.record({
  name: fc.oneof(
    fc.constantFrom('add', 'remove', 'accept', 'cancel', 'expire'),
    fc.constantFrom('book', 'move'),
  ),
  which: fc.nat(7),
  range: fc
    .tuple(first, fc.integer({ min: 1, max: 6 }))
    .map(([first, length]) => ({ first, length: Math.min(length, QUARTERS.length - first) })),
  wish: fc.record({
    first,
    length: fc.constantFrom(4, 6, 8),
    place: fc.constantFrom('south', 'north'),
  }),
});
const OPENING_STEP = { name: 'add', range: { first: 4, length: 24 } };

test('any sequence of changes leaves the diary and its starts as a simple model has them', async ({
  town,
}) => {
  const sequences = fc.array(step, { minLength: 15, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(0, 10, 15), sequences, async (breakMin, sequence) => {
      const [instructor, learner] = [await town.instructor({ breakMin }), await town.customer()];
      const model = new Model(breakMin);
      const steps = stepsOn(town, instructor, learner, model);
      for (const next of [OPENING_STEP, ...sequence]) {
        await steps[next.name](next);
        expect((await instructor.api.listSlots()).items).toMatchObject(model.slots());
      }
    }),
    { numRuns: 20 },
  );
});

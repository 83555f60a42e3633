import { expect } from './fixtures';
import { choose, tap } from './gestures';

/** From Home to the summary, one tap short of booking. */
export async function fillInLesson(page, { duration = '60 min', start }) {
  await tap(page, /^Book a lesson/);
  await tap(page, /Sample Instructor/);
  await tap(page, 'Choose a time');
  await choose(page, duration);
  await choose(page, new RegExp(`^${start}`));
  await tap(page, 'Continue');
}

export async function requestedLesson(town, { instructor, learner, ...details }) {
  instructor ??= await town.instructor();
  learner ??= await town.customer({ name: 'Sample Learner' });
  const { id } = await learner.api.bookLesson({
    body: { instructorId: instructor.id, durationMin: 60, pickup: town.place(0, 0), ...details },
  });
  const params = { id };
  const moveTo = (status) => instructor.api.changeStatus({ params, body: { status } });
  return { instructor, learner, params, moveTo };
}

export async function confirmedLesson(town, details) {
  const lesson = await requestedLesson(town, details);
  await lesson.moveTo('confirmed');
  return lesson;
}

/** An instructor's open windows on a date, each as `09:00-17:00`. */
export function expectOpen({ api }, date) {
  return expect.poll(async () => {
    const { items } = await api.listSlots({ query: { from: date, to: date } });
    return items
      .filter(({ booked }) => !booked)
      .map(({ start, end }) => `${start.slice(11, 16)}-${end.slice(11, 16)}`);
  });
}

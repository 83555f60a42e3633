import { tap } from './gestures';

export const choose = (scope, name) => scope.getByRole('radio', { name }).click();

/** From Home to the summary, one tap short of booking. */
export async function fillInLesson(page, { duration = '60 min', start }) {
  await tap(page, /^Book a lesson/);
  await tap(page, /Sample Instructor/);
  await tap(page, 'Choose a time');
  await choose(page, duration);
  await choose(page, new RegExp(`^${start}`));
  await tap(page, 'Continue');
}

export async function confirmedLesson(town, { instructor, learner, ...details }) {
  instructor ??= await town.instructor();
  learner ??= await town.customer({ name: 'Sample Learner' });
  const { id } = await learner.api.bookLesson({
    body: { instructorId: instructor.id, durationMin: 60, pickup: town.place(0, 0), ...details },
  });
  await instructor.api.changeStatus({ params: { id }, body: { status: 'confirmed' } });
  return { instructor, learner, params: { id } };
}

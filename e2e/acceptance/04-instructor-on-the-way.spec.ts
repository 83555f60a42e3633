import { HOUR, MINUTE } from '@dlt/domain/time';
import { confirmedLesson } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { sees, swipe, tap } from '../support/gestures';
import { carSlant } from '../support/riding';

test("4. Once the instructor is en route, the learner's map shows the car move within 10 seconds", async ({
  town,
  phone,
}) => {
  const pickup = town.place(0, 0);
  const {
    instructor,
    learner,
    params: lesson,
  } = await confirmedLesson(town, { start: '2027-01-11T10:00:00Z', durationMin: 90, pickup });
  await town.advance(4 * HOUR);

  const learners = await phone(learner, { at: pickup });
  await tap(learners, /Lesson with Sample Instructor/);
  await sees(learners, 'Your lesson is booked');
  await expect(learners.getByTestId('car')).toBeHidden();

  const instructors = await phone(instructor, { path: `job/${lesson.id}`, at: town.place(0.4, 0) });
  await swipe(instructors, /^En route/);
  await expect(learners.getByTestId('car')).toBeVisible({ timeout: 10_000 });
  await expect(learners.getByRole('timer', { name: '1 min away' })).toBeVisible();
  await sees(learners, instructor.vehicle.plate);
  await sees(learners, 'Blue Toyota Yaris');
  await sees(learners, 'Certified');
  await expect.poll(() => carSlant(learners)).toBeCloseTo(0, 1);

  const { lat, lon } = town.place(0.4, 0.15);
  await instructors.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 });
  await expect
    .poll(() => carSlant(learners), { timeout: 10_000, intervals: [200] })
    .toBeGreaterThan(0.05);
  await expect.poll(() => carSlant(learners)).toBeCloseTo(0.15 / 0.4, 1);

  await test.step('the learner chooses to be seen until pickup', async () => {
    const seen = async () =>
      (await instructor.api.getCustomerLocation({ params: lesson })).position;
    const seeMe = learners.getByRole('switch', { name: 'Let my instructor see me until pickup' });
    await expect(seeMe).not.toBeChecked();
    expect(await seen()).toBeNull();
    await seeMe.click();
    await expect.poll(seen).toMatchObject({ lat: pickup.lat, lon: pickup.lon });
  });

  await test.step('the lesson runs on to its cash', async () => {
    await swipe(instructors, 'Arrived');
    await sees(learners, 'Your car is here');
    await swipe(instructors, 'Start lesson');
    await sees(learners, 'Ends at 11:30');
    await town.advance(50 * MINUTE);
    await expect(learners.getByRole('timer', { name: '40 min left' })).toBeVisible();
    await swipe(instructors, 'Complete');
    await tap(instructors, 'Complete lesson');
    await sees(learners, 'Lesson complete');
    await sees(learners, '£60.00 cash');
  });
});

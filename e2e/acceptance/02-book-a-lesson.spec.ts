import { fillInLesson } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { button, tap } from '../support/gestures';

test('2. A 90 min lesson is requested at 1.5 times the hourly price, and the instructor is told', async ({
  town,
  phone,
}) => {
  const instructor = await town.instructor({ hours: [], hourlyPrice: 40 });
  await instructor.api.addSlot({
    body: { start: '2027-01-12T10:00:00Z', end: '2027-01-12T12:00:00Z' },
  });
  const instructorPage = await phone(instructor);
  const page = await phone(await town.customer({ name: 'Sample Learner' }), {
    at: town.place(0, 0),
  });

  await fillInLesson(page, { duration: '90 min', start: '10:00' });
  await expect(page.getByText('Cash only')).toBeVisible();
  await tap(page, 'Confirm');

  await expect(
    instructorPage.getByRole('alert').filter({ hasText: 'Sample Learner' }),
  ).toContainText('10:00');
  await expect(page.getByRole('heading', { name: 'My bookings' })).toBeVisible();
  await expect(button(page, /12 Jan, 10:00 Requested 90 min lesson.*£60\.00 cash/)).toBeVisible();
});

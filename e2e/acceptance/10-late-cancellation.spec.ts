import { HOUR } from '@dlt/domain/time';
import { confirmedLesson } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { button, tap } from '../support/gestures';

test('10. Cancelling a lesson that starts in an hour asks for a reason', async ({
  town,
  phone,
}) => {
  const { learner, params } = await confirmedLesson(town, { start: '2027-01-11T10:00:00Z' });
  await town.advance(3 * HOUR);
  const page = await phone(learner, { path: 'bookings' });

  await tap(page, /10:00 Confirmed/);
  await expect(button(page, 'Reschedule')).toBeDisabled();
  await tap(page, 'Cancel lesson');
  const sheet = page.getByRole('dialog');
  await tap(sheet, /^Cancel/);
  await expect(sheet.getByText('Give a reason first.')).toBeVisible();
  expect((await learner.api.getTrip({ params })).status).toBe('confirmed');

  await sheet.getByLabel('Reason').fill('I have a fever');
  await tap(sheet, /^Cancel/);
  await expect(page.getByText('You cancelled this. Reason: I have a fever')).toBeVisible();
});

import { HOUR, MINUTE } from '@dlt/domain/time';
import { confirmedLesson } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, sees, swipe, tap } from './support/gestures';

test("an instructor works through the day's lessons", async ({ town, phone }) => {
  const instructor = await town.instructor();
  async function booked(name, time, { pickupCode = false, ...details }) {
    const learner = await town.customer({ name });
    await learner.api.changePreferences({ body: { pickupCode } });
    const start = `2027-01-11T${time}:00Z`;
    const { params } = await confirmedLesson(town, { instructor, learner, start, ...details });
    return () => learner.api.getTrip({ params });
  }
  const first = await booked('Sample Ann', '10:00', {
    pickup: town.place(0, 0),
    note: 'Side gate',
    pickupCode: true,
  });
  const second = await booked('Sample Bo', '12:00', { pickup: town.place(2, 0) });
  const third = await booked('Sample Cy', '14:00', { pickup: town.place(2, 2) });
  const page = await phone(instructor, { at: town.place(-1, 0) });
  async function later(milliseconds) {
    await town.advance(milliseconds);
    await page.goto(`${town.url}/app/dashboard`);
  }

  await test.step('setting off four hours early is questioned, and can be undone', async () => {
    await expect(page.getByText(/min drive · leave by 11:5\d/)).toBeVisible();
    await tap(page, /Sample Ann.*Side gate/);
    await swipe(page, /^En route/);
    await tap(page, 'Set off now');
    await tap(page, 'Undo En route');
    await expect.poll(first).toMatchObject({ status: 'confirmed' });
  });

  await test.step('a lesson starts with its code and ends with its cash', async () => {
    await later(4 * HOUR);
    await tap(page, /Sample Ann/);
    for (const step of [/^En route/, 'Arrived', 'Start lesson']) await swipe(page, step);
    await page.getByRole('textbox', { name: 'Code' }).fill('12');
    await tap(page, 'Start');
    await expect(page.getByText('That is not the code. Tries left: 4.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Code' }).fill((await first()).pickupCode);
    await tap(page, 'Start');
    await sees(page, '60 min left');

    await swipe(page, 'Complete');
    await page.getByLabel('Cash received').fill('£35');
    await expect(page.getByText('That is £5.00 short.')).toBeVisible();
    await tap(page, 'Complete lesson');
    await expect(button(page, /Sample (Ann|Bo|Cy)/)).toHaveText([/Bo/, /Cy/, /Completed.*Ann/]);
    expect((await first()).cashReceived).toBe(35);

    await tap(page, /Sample Ann/);
    await tap(page, 'Correct the cash');
    await page.getByLabel('Cash received').fill('45');
    await sees(page, 'That is £5.00 more than is due.');
    await tap(page, 'Save');
    await expect.poll(first).toMatchObject({ cashReceived: 45 });
  });

  await test.step('a lesson given without a tap is recorded afterwards', async () => {
    await later(4 * HOUR);
    await tap(page, /Sample Bo/);
    await tap(page, 'Record as held');
    await tap(page, 'Complete lesson');
    await expect.poll(second).toMatchObject({ status: 'completed', cashReceived: 40 });
  });

  await test.step('a learner who has not come after 15 minutes is a no-show', async () => {
    await tap(page, /Sample Cy/);
    for (const step of [/^En route/, 'Arrived']) await swipe(page, step);
    await expect(button(page, 'No-show from 14:15')).toBeDisabled();
    await later(15 * MINUTE);
    await tap(page, 'Report a no-show');
    await tap(page, 'Cancel as a no-show');
    await expect.poll(third).toMatchObject({ status: 'cancelled', endCause: 'no_show' });
  });
});

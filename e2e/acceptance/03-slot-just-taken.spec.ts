import { fillInLesson } from '../support/booking';
import { expect, test } from '../support/fixtures';
import { choose, tap } from '../support/gestures';

const myBookings = (page) => page.getByRole('heading', { name: 'My bookings' });
const justTaken = (page) => page.getByText('Slot just taken');

test('3. Of two who confirm one slot at once, one sees "Slot just taken"', async ({
  town,
  phone,
}) => {
  const instructor = await town.instructor();
  const pages = [];
  for (const learner of [await town.customer(), await town.customer()]) {
    const page = await phone(learner, { at: town.place(0, 0) });
    await fillInLesson(page, { start: '10:00' });
    await page.getByLabel(/^Note/).fill('Green gate');
    pages.push(page);
  }

  await Promise.all(pages.map((page) => tap(page, 'Confirm')));

  for (const page of pages) await expect(myBookings(page).or(justTaken(page))).toBeVisible();
  const [winner, loser] = (await myBookings(pages[0]).isVisible()) ? pages : pages.toReversed();
  await expect(myBookings(winner)).toBeVisible();
  await expect(justTaken(loser)).toBeVisible();

  // The other keeps what they entered, and takes one of the nearest starts.
  await choose(loser, /11:00/);
  await tap(loser, 'Confirm');
  await expect(myBookings(loser)).toBeVisible();
  expect((await instructor.api.listTrips()).items).toMatchObject([
    { start: '2027-01-11T10:00:00.000Z', note: 'Green gate' },
    { start: '2027-01-11T11:00:00.000Z', note: 'Green gate' },
  ]);
});

import { SECOND } from '@dlt/domain/time';
import { expect, test } from '../support/fixtures';
import { button, choose, sees, tap } from '../support/gestures';
import { searchFor } from '../support/riding';

test('5. With no driver online, the search ends after 3 minutes and the rider is told', async ({
  town,
  phone,
}) => {
  const rider = await town.customer();
  const rides = async (when) => (await rider.api.listTrips({ query: { when } })).items;
  const page = await phone(rider, { at: town.place(0, 0) });

  await tap(page, /^Get a ride/);
  await tap(page, 'Choose a destination');
  await searchFor(page, 'driving tset', 'Driving Test Centre');
  await expect(page.getByRole('radio')).toHaveText([
    /^Economy.*£/,
    /^Comfort.*£/,
    /^Van.*£/,
    /^Custom vehicle.*£/,
  ]);
  await choose(page, 'Van');
  await button(page, 'Request Van').evaluate((request) => [request.click(), request.click()]);
  await sees(page, 'Finding you a driver');

  await town.advance(179 * SECOND);
  expect(await rides('upcoming')).toMatchObject([{ status: 'searching', carClass: 'van' }]);
  await expect(page.getByText('You already have a ride')).toBeHidden();
  await town.advance(SECOND);
  await expect(page.getByRole('alert').filter({ hasText: /no driver/i })).toBeVisible();
  await sees(page, 'No driver is free right now');
  expect(await rides('past')).toMatchObject([{ status: 'no_driver' }]);

  await tap(page, 'Try again');
  await sees(page, 'Finding you a driver');
  expect(await rides('upcoming')).toMatchObject([
    { carClass: 'van', destination: { label: 'Driving Test Centre' } },
  ]);

  await town.advance(180 * SECOND);
  await tap(page, 'Change the ride');
  await expect(button(page, 'Destination: Driving Test Centre')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Van' })).toBeChecked();
});

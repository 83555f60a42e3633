import { expect, test } from '../support/fixtures';
import { swipe, tap } from '../support/gestures';
import { rideAfter } from '../support/jobs';

test('8. A fare of three times the estimate is rejected with the range', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving', 'arrived']);
  const page = await phone(driver, { at: town.place(0, 0) });
  await swipe(page, 'Start ride');
  await swipe(page, 'Complete');

  await page.getByLabel('Final fare').fill((3 * ride.fareEstimate).toFixed(2));
  await tap(page, 'Complete ride');
  await expect(page.getByText('The fare must be between £3.66 and £14.64.')).toBeVisible();

  await page.getByLabel('Final fare').fill('12,50');
  await tap(page, 'Complete ride');
  await expect(page.getByText('Waiting for offers')).toBeVisible();
  expect(await rider.api.getTrip({ params: ride })).toMatchObject({
    status: 'completed',
    fareCash: 12.5,
    cashReceived: 12.5,
  });
});

import { expect, test } from '../support/fixtures';
import { button, swipeByFinger } from '../support/gestures';
import { rideAfter } from '../support/jobs';

test('7. The rider hears within 5 seconds that the driver has arrived', async ({ town, phone }) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving']);
  const riders = await phone(rider, { path: `tracking/${ride.id}` });
  const drivers = await phone(driver, { at: town.place(0, 0), hasTouch: true });
  await expect(riders.getByText(driver.vehicle.plate, { exact: true })).toBeVisible();

  await swipeByFinger(drivers, 'Arrived');
  await expect(
    riders.getByRole('alert').filter({ hasText: 'Your driver has arrived' }),
  ).toBeVisible({ timeout: 5000 });
  await expect(button(drivers, 'No-show from 06:05')).toBeDisabled();
});

import { expect, test } from '../support/fixtures';
import { button, choose, openTab, sees, tap } from '../support/gestures';

test('6. A driver 2 km away gets a 20 s offer and accepts, and the rider sees the plate', async ({
  town,
  phone,
}) => {
  const driver = await town.driver();
  const drivers = await phone(driver, { at: town.place(2, 0) });
  await choose(drivers, 'Online');
  await openTab(drivers, 'Jobs');

  const riders = await phone(await town.customer(), { at: town.place(0, 0) });
  await tap(riders, /Get a ride/);
  await tap(riders, 'Choose a destination');
  await riders.getByRole('textbox').fill('driving test');
  await tap(riders, /^Driving Test Centre/);
  await tap(riders, 'Request Economy');

  const offer = drivers.getByRole('dialog', { name: 'New ride offer' });
  await expect(offer.getByRole('timer', { name: /^(20|1\d) seconds left/ })).toBeVisible();
  await expect(offer.getByText('2.7 km to pickup')).toBeVisible();
  expect((await driver.api.listOffers()).items).toMatchObject([
    { expiresAt: '2027-01-11T06:00:20.000Z' },
  ]);
  await tap(offer, 'Accept');

  await sees(riders, 'Accepted');
  await expect(riders.getByText(driver.vehicle.plate, { exact: true })).toBeVisible();
  await expect(button(drivers, 'Set off')).toBeVisible();
});

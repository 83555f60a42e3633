import { expect, test } from '../support/fixtures';
import { button, choose, sees, tap } from '../support/gestures';
import { searchFor } from '../support/riding';

test('11. With location denied, a rider sets the pickup by hand and a driver stays Offline', async ({
  town,
  phone,
}) => {
  const riders = await phone(await town.customer(), { path: 'ride' });
  await sees(riders, 'Location is not allowed');
  await tap(riders, 'Destination: Where to?');
  await searchFor(riders, 'General Hospital');
  await expect(button(riders, /^Request/)).toBeHidden();
  await tap(riders, 'Choose a pickup');
  await searchFor(riders, '12 high st', '12 High Street');
  await tap(riders, 'Request Economy');
  await sees(riders, 'Finding you a driver');

  const driver = await town.driver();
  const drivers = await phone(driver);
  await choose(drivers, 'Online');
  const explanation = drivers.getByRole('dialog', { name: 'You are still offline' });
  await expect(explanation).toContainText('You need it to go online');
  await tap(explanation, 'Close');
  await expect(drivers.getByRole('radio', { name: 'Offline' })).toBeChecked();
  expect(await driver.api.getMyProvider()).toMatchObject({ online: false });
});

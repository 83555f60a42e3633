import { expect, test } from '../support/fixtures';
import { button, openTab, tap } from '../support/gestures';

test('1. A new account enters a name and phone, and Home has no bookings', async ({
  town,
  phone,
}) => {
  const page = await phone(null, { at: town.place(0, 0) });
  await tap(page, 'Sign in');
  await tap(page, /New account/);

  await page.getByLabel('Name').fill('Sample Newcomer');
  await page.getByLabel('Phone number').fill('123 456');
  await tap(page, 'Continue');
  await expect(page.getByText('Enter a phone number with 7 to 15 digits.')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Sample Newcomer');

  await page.getByLabel('Phone number').fill('(07700) 900-123');
  await tap(page, 'Continue');
  await expect(button(page, /^Book a lesson/)).toBeVisible();
  await expect(button(page, /^Get a ride/)).toBeVisible();

  await openTab(page, 'Bookings');
  await expect(page.getByText('No bookings coming up.')).toBeVisible();
});

import { HOUR } from '@dlt/domain/time';
import { download } from './support/download';
import { expect, test } from './support/fixtures';
import { tap } from './support/gestures';
import { rideAfter } from './support/jobs';

test('a driver records the cash of a ride that closed itself, and later marks it paid', async ({
  town,
  phone,
}) => {
  const { driver } = await rideAfter(town, ['arriving', 'arrived', 'on_trip']);
  await town.advance(4 * HOUR);
  const page = await phone(driver, { path: 'cash' });

  await tap(page, 'Record cash');
  await page.getByRole('textbox', { name: 'fare' }).fill('12,50');
  await page.getByLabel('Cash received').fill('£10');
  await tap(page, 'Save');
  await expect(page.getByText('£10.00 of £12.50')).toBeVisible();

  await tap(page, 'Mark paid');
  await expect(page.getByLabel('Cash received')).toHaveValue('2.50');
  await tap(page, 'Save');
  await expect(page.getByText('£12.50 of £12.50')).toBeVisible();
  await expect(page.getByText('Nobody owes you anything.')).toBeVisible();
  expect(await download(page, 'Export all as CSV')).toMatch(
    /^\ufeffDate,.*\n2027-01-11 06:00,Ride,Sample Rider,12.50,12.50,0.00,GBP,/,
  );

  await tap(page, 'Previous week');
  await expect(page.getByText('No completed trips in this week.')).toBeVisible();
});

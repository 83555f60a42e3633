import { createClient } from '@dlt/domain/contract/client';
import { download } from '../support/download';
import { expect, test } from '../support/fixtures';
import { openTab, tap } from '../support/gestures';
import { rideAfter } from '../support/jobs';

async function signInAsSampleRider(page) {
  await tap(page, 'Sign in');
  await tap(page, /Sample Rider/);
}

test('12. Deletion is refused during a ride, and afterwards sign-in starts an empty profile', async ({
  town,
  phone,
}) => {
  const page = await phone();
  const name = page.getByRole('textbox', { name: 'Name' });
  async function fillProfile() {
    await name.fill('Sample Rider');
    await page.getByLabel('Phone number').fill('07700 900123');
    await tap(page, 'Continue');
  }
  await signInAsSampleRider(page);
  await fillProfile();
  await openTab(page, 'More');

  const { token } = JSON.parse(await page.evaluate(() => sessionStorage.getItem('session')));
  const rider = { api: createClient((request) => town.request(request, token)) };
  const { driver, ride } = await rideAfter(town, ['arriving', 'arrived', 'on_trip'], { rider });

  await tap(page, 'Settings');
  await tap(page, 'Delete account');
  const sheet = page.getByRole('dialog', { name: 'Delete account' });
  const confirm = sheet.getByRole('button', { name: 'Delete account' });
  await expect(confirm).toBeDisabled();
  await sheet.getByLabel('Type DELETE').fill('DELETE');
  await confirm.click();
  await expect(sheet.getByRole('alert')).toContainText('You have an active trip.');

  await driver.api.changeStatus({
    params: ride,
    body: { status: 'completed', fareCash: ride.fareEstimate },
  });
  await confirm.click();
  await signInAsSampleRider(page);
  await expect(name).toHaveValue('');
  await fillProfile();

  await openTab(page, 'More');
  await tap(page, 'Settings');
  expect(JSON.parse(await download(page, 'Download my data'))).toMatchObject({
    profile: { authId: 'sample-rider' },
    trips: [],
    notifications: [],
  });
});

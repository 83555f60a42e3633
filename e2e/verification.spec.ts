import { DAY } from '@dlt/domain/time';
import { expect, test } from './support/fixtures';
import { button, choose, fillIn, sees, tap } from './support/gestures';
import { rideAfter } from './support/jobs';
import { addPhotoAndContinue, decide } from './support/verification';

test('an instructor renews, changing the price on the way, and the operator cannot verify a version unseen', async ({
  town,
  phone,
}) => {
  const instructor = await town.instructor({ insuranceExpires: '2027-01-12' });
  await town.advance(2 * DAY);
  const page = await phone(instructor, { path: 'dashboard' });
  await sees(page, /^Your insurance has expired/);
  await tap(page, 'My verification');
  await tap(page, 'Renew now');
  await fillIn(page, { 'Insurance expiry date': '2028-01-12' });
  await addPhotoAndContinue(page);
  await expect(button(page, 'Send for review')).toBeVisible();
  await instructor.api.changeTerms({ body: { hourlyPrice: 45 } });
  await page.goto(`${town.url}/app/apply`);
  await expect(button(page, /^Insurance/)).toContainText('Until 12 Jan 2028');
  await tap(page, 'Send for review');
  await sees(page, 'Your changes are waiting for review');

  const desk = await phone(town.reviewer, { path: `operator/providers/${instructor.id}` });
  await sees(desk, 'Was 12 Jan 2027');
  const { application, kind, hourlyPrice } = await instructor.api.getMyProvider();
  expect(hourlyPrice).toBe(45);
  await instructor.api.apply({
    body: { ...application.credentials, kind, hourlyPrice, licenceNo: 'SWAPPED' },
  });
  await decide(desk, 'Verify');
  await tap(desk, 'Review the new version');
  await sees(desk, 'SWAPPED');
  await decide(desk, 'Verify');
  await sees(page, 'Verified until 12 Jan 2028');
});

test('an operator withdraws a verification, then closes the trip that was left to finish', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, []);

  const desk = await phone(town.reviewer, { path: 'operator?section=providers' });
  await fillIn(desk, { 'Name or plate': driver.vehicle.plate.toLowerCase() });
  await tap(desk, /^Sample Driver/);
  await decide(desk, 'Withdraw', 'Licence revoked');
  await sees(desk, 'Withdrawn');

  await choose(desk, 'Trips');
  await decide(desk, 'Close trip', 'The driver may not drive');
  await sees(desk, 'No trips are under way.');
  expect(await rider.api.getTrip({ params: ride })).toMatchObject({
    status: 'cancelled',
    endCause: 'operator',
  });
});

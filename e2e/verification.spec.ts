import { DAY } from '@dlt/domain/time';
import { expect, test } from './support/fixtures';
import { rideAfter } from './support/jobs';
import { samplePhoto } from './support/town';

const press = (scope, name) => scope.getByRole('button', { name }).click();
const type = (scope, label, text) => scope.getByLabel(label, { exact: true }).fill(text);
const shows = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function choose(page, field, option) {
  await press(page, field);
  await page.getByRole('radio', { name: option }).click();
}

async function pickFile(page, buffer = samplePhoto) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose/);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function addPhotoAndContinue(page, pick = pickFile) {
  const stored = page.waitForResponse('**/uploads/*');
  await pick(page);
  await stored;
  await press(page, 'Continue');
}

async function decide(desk, action, reason) {
  await press(desk, action);
  const sheet = desk.getByRole('dialog');
  if (reason) await type(sheet, 'Reason', reason);
  await press(sheet, action);
}

test('an instructor applies, is rejected, mends the application and is verified', async ({
  town,
  phone,
}) => {
  await town.driver({ name: 'Earlier Owner', vehicle: { plate: 'CY19 KXB' } });
  const page = await phone(await town.customer({ name: 'Nia Morgan' }), { path: 'more' });

  await test.step('apply', async () => {
    await press(page, 'Drive or teach with us');
    await page.getByRole('radio', { name: 'Driving instructor' }).click();
    await press(page, 'Continue');
    await pickFile(page, Buffer.from('not a photo'));
    await shows(page, 'We could not open that as a photo');

    await page.route('**/uploads', (upload) => upload.abort(), { times: 1 });
    await pickFile(page);
    await addPhotoAndContinue(page, () => press(page, 'Try again'));

    await type(page, 'Licence number', 'MORGA753116');
    await type(page, 'Licence expiry date', '2027-01-10');
    await press(page, 'Continue');
    await shows(page, 'This date has passed');
    await shows(page, 'Add a photo first');
    await page.reload();
    await expect(page.getByLabel('Licence number')).toHaveValue('MORGA753116');
    await type(page, 'Licence expiry date', '2033-05-01');
    await addPhotoAndContinue(page);

    await type(page, 'Certificate number', 'ADI 402118');
    await type(page, 'Certificate expiry date', '2029-09-30');
    await type(page, 'Your price per hour (GBP)', '£37,50');
    await addPhotoAndContinue(page);

    await type(page, 'Insurance expiry date', '2027-11-30');
    await addPhotoAndContinue(page);

    await type(page, 'Make', 'Ford');
    await type(page, 'Model', 'Fiesta');
    await type(page, 'Colour', 'Red');
    await type(page, 'Plate', 'cy19kxb');
    await choose(page, 'Class', 'Economy');
    await choose(page, 'Transmission', 'Manual');
    await addPhotoAndContinue(page);
    await press(page, 'Send for review');
    await shows(page, 'Waiting for review');
  });

  const desk = await phone(town.reviewer, {
    path: 'operator',
    viewport: { width: 1280, height: 800 },
  });

  await test.step('be rejected', async () => {
    await press(desk, /^Nia Morgan/);
    await shows(desk, 'Earlier Owner is already verified with this');
    await decide(desk, 'Reject', 'The plate is not the one in the photo');
    await expect(
      page.getByRole('heading', { name: 'Your application needs changes' }),
    ).toBeVisible();
    await press(page, 'Dismiss');
  });

  await test.step('mend', async () => {
    await press(page, 'Mend and send again');
    await shows(page, 'The plate is not the one in the photo');
    await press(page, /^Car/);
    await type(page, 'Plate', 'CY19 KXD');
    await press(page, 'Continue');
    await press(page, 'Send for review');
    await shows(page, 'Waiting for review');
  });

  await test.step('be verified', async () => {
    await desk.reload();
    await press(desk, /^Nia Morgan/);
    await shows(desk, 'Was cy19kxb');
    await decide(desk, 'Verify');
    await shows(page, 'Verified until 30 Nov 2027');
    expect((await town.reviewer.api.listInstructors()).items).toMatchObject([
      { name: 'Nia Morgan', hourlyPrice: 37.5, certifiedUntil: '2027-11-30' },
    ]);

    await desk.getByRole('radio', { name: 'Log' }).click();
    await expect(desk.getByRole('button', { name: 'by Sample Operator' })).toContainText([
      'Verified',
      'The plate is not the one in the photo',
    ]);
  });
});

test('a driver renews, and the operator cannot verify a version unseen', async ({
  town,
  phone,
}) => {
  const driver = await town.driver({ insuranceExpires: '2027-01-12' });
  await town.advance(2 * DAY);
  const page = await phone(driver, { path: 'dashboard' });
  await shows(page, 'Your insurance has expired');
  await press(page, 'My verification');
  await press(page, 'Renew now');
  await type(page, 'Insurance expiry date', '2028-01-12');
  await addPhotoAndContinue(page);
  await press(page, 'Send for review');
  await shows(page, 'Your changes are waiting for review');

  const desk = await phone(town.reviewer, { path: `operator/providers/${driver.id}` });
  await shows(desk, 'Was 12 Jan 2027');
  const { credentials } = (await driver.api.getMyProvider()).application;
  await driver.api.apply({ body: { ...credentials, kind: 'driver', licenceNo: 'SWAPPED' } });
  await decide(desk, 'Verify');
  await press(desk, 'Review the new version');
  await shows(desk, 'SWAPPED');
  await decide(desk, 'Verify');
  await shows(page, 'Verified until 12 Jan 2028');
});

test('an operator withdraws a verification, then closes the trip that was left to finish', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, []);

  const desk = await phone(town.reviewer, { path: 'operator?section=providers' });
  await type(desk, 'Name or plate', driver.vehicle.plate.toLowerCase());
  await press(desk, /^Sample Driver/);
  await decide(desk, 'Withdraw', 'Licence revoked');
  await shows(desk, 'Withdrawn');

  await desk.getByRole('radio', { name: 'Trips' }).click();
  await decide(desk, 'Close trip', 'The driver may not drive');
  await shows(desk, 'No trips are under way');
  expect(await rider.api.getTrip({ params: ride })).toMatchObject({
    status: 'cancelled',
    endCause: 'operator',
  });
});

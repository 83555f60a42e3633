import { expectOpen, fillInLesson } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, choose, fillIn, sees, select, tap } from './support/gestures';
import { addPhotoAndContinue, decide, pickFile } from './support/verification';

test('an instructor goes from applying to accepting a moved lesson', async ({ town, phone }) => {
  await town.driver({ name: 'Sample Driver', vehicle: { plate: 'CY19 KXB' } });
  const instructor = await town.customer({ name: 'Sample Instructor' });
  const page = await phone(instructor, { path: 'more' });

  await test.step('apply', async () => {
    await tap(page, 'Drive or teach with us');
    await choose(page, 'Driving instructor');
    await tap(page, 'Continue');
    await pickFile(page, Buffer.from('not a photo'));
    await sees(page, /^We could not open that as a photo/);

    await page.route('**/uploads', (upload) => upload.abort(), { times: 1 });
    await pickFile(page);
    await addPhotoAndContinue(page, () => tap(page, 'Try again'));

    await fillIn(page, { 'Licence number': 'MORGA753116', 'Licence expiry date': '2027-01-10' });
    await tap(page, 'Continue');
    await sees(page, /^This date has passed/);
    await sees(page, /^Add a photo first/);
    await page.reload();
    await expect(page.getByLabel('Licence number')).toHaveValue('MORGA753116');
    await fillIn(page, { 'Licence expiry date': '2033-05-01' });
    await addPhotoAndContinue(page);

    await fillIn(page, {
      'Certificate number': 'ADI 402118',
      'Certificate expiry date': '2029-09-30',
      'Your price per hour (GBP)': '£37,50',
    });
    await addPhotoAndContinue(page);

    await fillIn(page, { 'Insurance expiry date': '2027-11-30' });
    await addPhotoAndContinue(page);

    await fillIn(page, { Make: 'Ford', Model: 'Fiesta', Colour: 'Red', Plate: 'cy19kxb' });
    await select(page, /^Class/, 'Economy');
    await select(page, /^Gearbox/, 'Manual');
    await addPhotoAndContinue(page);
    await tap(page, 'Send for review');
    await sees(page, 'Waiting for review');
  });

  const desk = await phone(town.reviewer, {
    path: 'operator',
    viewport: { width: 1280, height: 800 },
  });

  await test.step('be rejected', async () => {
    await tap(desk, /^Sample Instructor/);
    await sees(desk, /^Sample Driver is already verified with this/);
    await decide(desk, 'Reject', 'The plate is not the one in the photo');
    await expect(
      page.getByRole('heading', { name: 'Your application needs changes' }),
    ).toBeVisible();
    await tap(page, 'Dismiss');
  });

  await test.step('mend', async () => {
    await tap(page, 'Fix and send again');
    await sees(page, 'The plate is not the one in the photo');
    await tap(page, /^Car/);
    await fillIn(page, { Plate: 'CY19 KXD' });
    await tap(page, 'Continue');
    await tap(page, 'Send for review');
    await sees(page, 'Waiting for review');
  });

  await test.step('be verified', async () => {
    await desk.reload();
    await tap(desk, /^Sample Instructor/);
    await sees(desk, 'Was cy19kxb');
    await decide(desk, 'Verify');
    await sees(page, 'Verified until 30 Nov 2027');
    expect((await town.reviewer.api.listInstructors()).items).toMatchObject([
      { name: 'Sample Instructor', hourlyPrice: 37.5, certifiedUntil: '2027-11-30' },
    ]);

    await choose(desk, 'Log');
    await expect(button(desk, 'by Sample Operator')).toContainText([
      'Verified',
      'The plate is not the one in the photo',
    ]);
  });

  await test.step('set weekly hours', async () => {
    await page.goto(`${town.url}/app/diary`);
    await tap(page, 'Set weekly hours');
    await tap(page, 'Add other hours');
    const saturday = page.getByRole('group', { name: 'Hours 2' });
    await fillIn(saturday, { From: '10:00', Until: '08:00' });
    await tap(page, 'Save');
    await expect(saturday).toContainText('Choose at least one day.');
    await expect(saturday).toContainText('The end must come after the start.');
    await saturday.getByRole('checkbox', { name: 'Saturday' }).click();
    await fillIn(saturday, { Until: '13:00' });
    await tap(page, 'Save');
    await expectOpen(instructor, '2027-01-22').toEqual(['09:00-17:00']);
    await expectOpen(instructor, '2027-01-23').toEqual(['10:00-13:00']);
    await expect(button(page, 'Set weekly hours')).toBeHidden();
  });

  const learner = await phone(await town.customer({ name: 'Sample Learner' }), {
    at: town.place(0, 0),
  });

  await test.step('be booked, and accept', async () => {
    await fillInLesson(learner, { start: '10:00' });
    await tap(learner, 'Confirm');
    await tap(page, 'Accept');
  });

  await test.step('be moved, and accept again', async () => {
    await tap(learner, /10:00 Confirmed/);
    await tap(learner, 'Reschedule');
    await choose(learner, '90 min');
    await choose(learner, /^10:30/);
    await tap(learner, 'Continue');
    await expect(learner.getByText(/must accept the new time/)).toBeVisible();
    await tap(learner, 'Confirm');
    await expect(button(learner, /10:30 Requested.*£56\.00/)).toBeVisible();
    await tap(page, 'Accept');
    await expect(button(learner, /10:30 Confirmed/)).toBeVisible();
  });
});

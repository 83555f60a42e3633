import { fillInLesson } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, openTab, sees, tap } from './support/gestures';
import { rideAfter } from './support/jobs';
import { carSlant, searchFor } from './support/riding';

const stored = (page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }));

async function withoutSignal(page, meanwhile) {
  const strip = page.getByRole('alert').getByText('No connection', { exact: true });
  await page.context().setOffline(true);
  await expect(strip).toBeVisible();
  await meanwhile();
  await page.context().setOffline(false);
  await expect(strip).toBeHidden();
}

async function needsSignal(page, action) {
  await expect(button(page, action)).toBeEnabled();
  await withoutSignal(page, () => expect(button(page, action)).toBeDisabled());
  await expect(button(page, action)).toBeEnabled();
}

test('a rider who allows no notifications keeps losing the signal, and misses nothing', async ({
  town,
  phone,
}) => {
  const [rider, parent] = [await town.customer(), await town.customer({ name: 'Sample Parent' })];
  await town.instructor();
  const page = await phone(rider, { at: town.place(0, 0) });

  await test.step('forms keep what was chosen, and wait for the signal', async () => {
    await fillInLesson(page, { start: '10:00' });
    await needsSignal(page, 'Confirm');
    await tap(page, 'Confirm');
    await openTab(page, 'Home');
    await tap(page, /^Get a ride/);
    await tap(page, 'Choose a destination');
    await searchFor(page, 'General Hospital');
    await needsSignal(page, 'Request Economy');
    await tap(page, 'Back');
  });

  let job;
  await test.step('a list catches up by itself', async () => {
    await withoutSignal(page, async () => (job = await rideAfter(town, ['arriving'], { rider })));
    await job.driver.ping(town.place(1, 0));
    await tap(page, /Follow it live/);
  });

  await test.step('tracking keeps the last position, and news comes as a banner', async () => {
    await sees(page, 'Alerts are off on this device');
    await expect.poll(() => carSlant(page)).toBeCloseTo(0, 1);
    await withoutSignal(page, async () => {
      // The browser lets a poll that is already waiting finish.
      await page.waitForEvent('requestfailed', (poll) => poll.url().includes('provider-location'));
      await job.driver.ping(town.place(0.5, 0.5));
      await tap(page, 'Back');
      await tap(page, /Follow it live/);
      await expect(button(page, 'Cancel')).toBeDisabled();
      await expect.poll(() => carSlant(page)).toBeCloseTo(0, 1);
    });
    await expect.poll(() => carSlant(page)).toBeCloseTo(1, 0);
    await tap(page, 'Back');
    await job.driver.api.changeStatus({ params: job.ride, body: { status: 'arrived' } });
    await expect(page.getByRole('alert').filter({ hasText: 'has arrived' })).toBeVisible();
  });

  await test.step('a failed ping is dropped, and the next one goes through', async () => {
    const link = await rider.api.inviteFamily({ body: { invitePhone: parent.phone } });
    await parent.api.acceptInvitation({ params: link, body: { code: link.code } });
    await openTab(page, 'Family');
    await sees(page, 'Can see you at any time');
    const [tunnel, beyond] = [town.place(0.05, 0), town.place(0.1, 0)];
    const walkTo = ({ lat, lon }) =>
      page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 10 });
    const latitudeIn = (request) => request.url().endsWith('/pings') && request.postDataJSON().lat;
    const delivered = [];
    page.on('requestfinished', (request) => delivered.push(latitudeIn(request)));

    await withoutSignal(page, async () => {
      await expect(button(page, 'Invite someone')).toBeDisabled();
      await Promise.all([
        page.waitForEvent('requestfailed', (request) => latitudeIn(request) === tunnel.lat),
        walkTo(tunnel),
      ]);
      await walkTo(beyond);
    });
    await expect.poll(() => delivered).toContain(beyond.lat);
    expect(delivered).not.toContain(tunnel.lat);
  });

  await test.step('opening the app with the server unreachable signs nobody out', async () => {
    const api = ({ pathname }) => !pathname.startsWith('/app/');
    await page.route(api, (call) => call.fulfill({ status: 401, body: 'Sign in to this Wi-Fi' }));
    await page.goto(`${town.url}/app/settings`);
    await sees(page, 'We cannot reach the server. This page will load when we can.');
    await page.unroute(api);
    await expect(page.getByRole('switch', { name: 'Reminders' })).toBeVisible();
  });

  await test.step('signing out needs no signal, and leaves nothing behind', async () => {
    expect(JSON.stringify(await stored(page))).toContain(rider.phone);
    await withoutSignal(page, async () => {
      await tap(page, 'Sign out');
      await tap(page.getByRole('dialog'), 'Sign out');
      await expect(button(page, 'Sign in')).toBeDisabled();
    });
    await expect(button(page, 'Sign in')).toBeEnabled();
    expect(await stored(page)).toEqual({});
  });
});

test("a driver's job waits for the signal, and a revoked token returns to Sign-in", async ({
  town,
  phone,
}) => {
  const { driver } = await rideAfter(town, ['arriving']);
  const page = await phone(driver, { at: town.place(0, 0) });
  await needsSignal(page, 'Arrived');
  expect(await page.evaluate(() => localStorage.length), 'kept after the tab closes').toBe(0);

  await driver.api.closeSession();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toEqual({});
});

import { MINUTE } from '@dlt/domain/time';
import { confirmedLesson, requestedLesson } from './support/booking';
import { expect, test } from './support/fixtures';
import { button, tap } from './support/gestures';

const start = '2027-01-11T10:00:00Z';

test("a learner is told of each step as the instructor's phone comes closer", async ({
  town,
  phone,
}) => {
  const { learner, instructor, params, moveTo } = await confirmedLesson(town, { start });
  const page = await phone(learner);
  const banner = (text) => page.getByRole('alert').getByRole('button', { name: text });
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  await town.advance(246 * MINUTE);
  await expect(banner('They have not set off yet')).toBeVisible();

  await moveTo('en_route');
  const car = await phone(instructor, { at: town.place(1, 0) });
  await expect.poll(() => learner.api.getProviderLocation({ params })).toMatchObject({ etaMin: 3 });
  const { lat: latitude, lon: longitude } = town.place(0.85, 0);
  await car.context().setGeolocation({ latitude, longitude, accuracy: 10 });

  await banner('about 2 minutes away').click();
  await expect(page).toHaveURL(new RegExp(`/tracking/${params.id}$`));

  await tap(page, 'Back');
  await tap(page, 'Notifications, 3 unread');
  await expect(button(page, 'Unread')).toContainText([
    'on the way',
    'running late',
    'Lesson confirmed',
  ]);
  await tap(page, 'Mark all as read');
  await expect(button(page, 'Unread')).toHaveCount(0);
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test("five tabs stay live on four of the browser's six connections", async ({ town, phone }) => {
  const { learner, moveTo } = await requestedLesson(town, { start });
  const opener = await phone(learner, { path: 'inbox' });
  await expect(opener.getByText('Nothing yet')).toBeVisible();
  const waiting = new Set();
  opener
    .context()
    .on('request', (request) => request.url().includes('wait=25') && waiting.add(request));
  opener.context().on('requestfinished', (request) => waiting.delete(request));
  await opener.goto(`${town.url}/health`);
  waiting.clear();

  const tabs = [];
  while (tabs.length < 5) {
    const opening = opener.waitForEvent('popup');
    await opener.evaluate(() => void window.open('/app/inbox'));
    tabs.push(await opening);
    await expect(tabs.at(-1).getByText('Nothing yet')).toBeVisible();
  }
  await expect.poll(() => waiting.size).toBe(4);

  await moveTo('confirmed');
  for (const tab of tabs) await expect(button(tab, 'Unread')).toContainText('Lesson confirmed');
});

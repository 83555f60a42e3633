import { startBuiltServer } from '../apps/server/test/processes';
import { expect, test } from './support/fixtures';
import { tap } from './support/gestures';
import { searchFor } from './support/riding';
import { Town } from './support/town';

const FAR_AWAY = { lat: 40.42, lon: -3.7 };

const inTheDemo = test.extend({
  town: async ({}, use, testInfo) => {
    const server = await startBuiltServer('demo', '--database', testInfo.outputPath('database'));
    await use(await Town.on(server));
    expect(await server.stop()).toMatchObject({ code: 0 });
  },
});

const heading = (page, name) => page.getByRole('heading', { name });

inTheDemo(
  'a visitor from elsewhere takes a ride, while an instructor comes for the learner',
  async ({ phone }) => {
    async function signIn(account) {
      const page = await phone(null, { at: FAR_AWAY });
      await tap(page, 'Sign in');
      await tap(page, account);
      return page;
    }

    const rider = await signIn(/Sample Rider/);
    await tap(rider, 'Use a position in town');
    await tap(rider, /^Get a ride/);
    await tap(rider, 'Choose a destination');
    await searchFor(rider, 'Central Library');
    await tap(rider, 'Request Economy');
    await expect(heading(rider, 'Your driver is on the way')).toBeVisible();

    const learner = await signIn(/Sample Learner/);
    await tap(learner, /Follow it live/);
    await expect(heading(learner, 'Your instructor is on the way')).toBeVisible();
    await expect(learner.getByTestId('car')).toBeVisible();
    await learner.close();

    await expect(heading(rider, 'You have arrived')).toBeVisible({ timeout: 90_000 });
  },
);

test('no other server offers a position in town', async ({ town, phone }) => {
  const page = await phone(await town.customer(), { at: FAR_AWAY });
  await expect(page.getByText(/^You are outside Sample Town/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Demo' })).toBeHidden();
});

import { test as base, expect } from '@playwright/test';
import { startBuiltServer } from '../../apps/server/test/processes';
import { Town } from './town';

/** A Monday in winter, when the sample town's clocks show UTC. */
export const OPENING_TIME = '2027-01-11T06:00:00Z';

export const test = base.extend({
  town: async ({}, use) => {
    const server = await startBuiltServer('stand-in', '--empty', '--now', OPENING_TIME);
    await use(await Town.on(server));
    await server.stop();
  },

  /**
   * Opens the app in a browser context of its own, signed in as `person` if one is given. Without
   * `at`, location permission is denied. A console error or a call to another host fails the test.
   */
  phone: async ({ browser, town }, use) => {
    const faults = [];
    const contexts = [];

    await use(async (person, { path = '', at, ...options } = {}) => {
      const context = await browser.newContext({
        permissions: at ? ['geolocation'] : [],
        geolocation: at && { latitude: at.lat, longitude: at.lon, accuracy: at.accuracy ?? 10 },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      context.on('console', (message) => {
        // The browser itself logs every refusal by the API this way.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          faults.push(message.text());
      });
      context.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(town.url))
          faults.push(request.url());
      });

      const page = await context.newPage();
      if (person) {
        await page.goto(`${town.url}/health`);
        await page.evaluate(
          (session) => sessionStorage.setItem('session', session),
          JSON.stringify(person.session),
        );
      }
      await page.goto(`${town.url}/app/${path}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export { expect };

import { busyTown } from './busyTown';
import { expect, test } from './fixtures';

/** Takes a tour in a browser 320 px wide, and calls `inspect` on each screen and sheet. */
export async function walk({ town, phone }, tour, { language, words, inspect }) {
  const cast = await busyTown(town, language);
  const wayOut = new RegExp(`^(${words.common.close}|${words.common.back})$`);
  const device = { at: town.place(0, 0), locale: language, viewport: { width: 320, height: 640 } };

  async function inspectOnceLoaded(page) {
    await expect(page.getByRole('progressbar', { name: words.common.loading })).toHaveCount(0);
    await inspect(page);
  }

  async function visit(page, { after, path, shows, sheets = [] }) {
    await after?.(cast);
    const url = new URL(`${town.url}/app/${path.replace(/:(\w+)/g, (_, name) => cast[name].id)}`);
    await page.goto(url.href);
    await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
    await expect(page).toHaveURL(({ pathname }) => pathname === url.pathname);
    await inspectOnceLoaded(page);

    for (const opener of sheets) {
      if (typeof opener === 'function') await opener(page, cast, town);
      else await page.getByRole('button', { name: opener }).first().click();
      const cross = page.getByRole('dialog').getByRole('button', { name: wayOut });
      // This waits for the sheet to stop sliding.
      await cross.click({ trial: true });
      await inspectOnceLoaded(page);
      await cross.click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    }
  }

  for (const [person, stops] of Object.entries(tour)) {
    const page = await phone(cast[person], device);
    for (const stop of stops)
      await test.step(`${person} at /${stop.path}`, () => visit(page, stop));
    await page.close();
  }
}

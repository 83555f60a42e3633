import { readdirSync, readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { fromApp } from './support/app';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layout';
import { toursIn } from './support/tours';
import { walk } from './support/walk';

const words = fromApp('locales/es');
const { TOUCH_TARGET } = fromApp('constants/theme');
const tours = toursIn(words);

const SCREENS = new URL('../apps/mobile/app/screens/', import.meta.url);
const NOT_IN_A_RELEASE = ['gallery'];

function registeredPaths() {
  const source = readdirSync(SCREENS, { recursive: true })
    .filter((file) => file.endsWith('index.ts'))
    .map((file) => readFileSync(new URL(file, SCREENS), 'utf8'))
    .join('');
  const stacked = [...source.matchAll(/linking: '(.*?)'/g)].map(([, path]) => path);
  expect(stacked, 'every screen has a path').toHaveLength(source.match(/\bscreen:/g).length);
  const tabs = Object.keys(words.shell.tabs).map((name) => name.toLowerCase());
  return [...tabs, ...stacked];
}

async function inspect(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));

  expect.soft(serious).toEqual([]);

  for (const textSize of ['100%', '200%']) {
    const faults = await page.evaluate(layoutFaults, { textSize, touchTarget: TOUCH_TARGET });
    expect.soft(faults, `with text at ${textSize}`).toEqual([]);
  }
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
}

test('the tours leave out no screen', () => {
  const visited = Object.values(tours)
    .flatMap((tour) => Object.values(tour).flat())
    .map(({ path }) => path.split('?')[0]);

  const unvisited = registeredPaths().filter((path) => {
    const pattern = new RegExp(`^${path.replace(/:\w+\??/g, '[^/]+')}$`);
    return !visited.some((stop) => pattern.test(stop));
  });
  expect(unvisited).toEqual(NOT_IN_A_RELEASE);
});

for (const [name, tour] of Object.entries(tours)) {
  test(`the screens for ${name} are accessible and fit 320 px in Spanish`, ({ town, phone }) =>
    walk({ town, phone }, tour, { language: 'es', words, inspect }));
}

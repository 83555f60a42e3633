import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name });

export const tap = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const choose = (scope, name) => scope.getByRole('radio', { name }).click();

export const toggle = (scope, name) => scope.getByRole('switch', { name }).click();

/** Opens a field's sheet of options and takes one. */
export async function select(page, field, option) {
  await tap(page, field);
  await choose(page.getByRole('dialog'), option);
}

/** Types each value into the field with that label. */
export async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
}

/** The screens under the top one stay in the page, hidden, and may hold the same text. */
export const sees = (scope, text) =>
  expect(scope.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();

export async function swipe(page, name) {
  const rail = page.getByRole('button', { name, disabled: false });
  await rail.hover({ position: { x: 28, y: 28 } });
  const { x, y, width } = await rail.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 12, y + 28, { steps: 6 });
  await page.mouse.up();
}

/** Needs a context with `hasTouch`. Playwright's own touchscreen can only tap. */
export async function swipeByFinger(page, name) {
  const { x, y, width } = await page.getByRole('button', { name, disabled: false }).boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((at) => ({ x: x + at, y: y + 28 })),
    });
  await touch('touchStart', 28);
  for (let step = 1; step <= 6; step++) await touch('touchMove', 28 + ((width - 40) * step) / 6);
  await touch('touchEnd');
}

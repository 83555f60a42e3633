export const tap = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function swipe(page, name) {
  const rail = page.getByRole('button', { name, disabled: false });
  await rail.hover({ position: { x: 28, y: 28 } });
  const { x, y, width } = await rail.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 12, y + 28, { steps: 6 });
  await page.mouse.up();
}

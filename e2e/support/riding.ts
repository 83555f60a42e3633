import { expect } from './fixtures';
import { button, tap } from './gestures';

/** In the open place picker, types this and takes the result with that name. */
export async function searchFor(page, typed, name = typed) {
  await page.getByRole('textbox', { name: 'Search for a place' }).fill(typed);
  await tap(page.getByRole('dialog'), new RegExp(`^${name}`));
}

/** Drags a map by so many pixels. */
export async function dragMap(scope, right, down) {
  const map = scope.getByRole('region', { name: /^Map/ });
  const page = map.page();
  await map.hover({ position: { x: 150, y: 150 } });
  const { x, y } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 150 + right, y + 150 + down);
  await expect(button(page, 'Recentre the map')).toBeVisible();
  await page.mouse.up();
}

/** How far east of the pickup pin the car is drawn, for each pixel that it is north of it. */
export async function carSlant(page) {
  const car = await page.getByTestId('car').boundingBox();
  const pin = await page.getByTestId('pickup-pin').boundingBox();
  const east = car.x + car.width / 2 - (pin.x + pin.width / 2);
  return east / (pin.y + pin.height - (car.y + car.height / 2));
}

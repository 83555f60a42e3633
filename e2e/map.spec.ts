import { boundsAround } from '@dlt/domain/geo';
import { expect, test } from './support/fixtures';
import { button, sees, tap } from './support/gestures';
import { rideAfter } from './support/jobs';
import { carSlant, dragMap } from './support/riding';

async function pullSheet(page, down) {
  const handle = page.getByTestId('sheet-handle').filter({ visible: true });
  await handle.hover();
  const { x, y, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + down, { steps: 6 });
  await page.mouse.up();
}

test('the map follows the car until it is moved, and does without WebGL', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving']);
  await driver.ping(town.place(0.5, 0));
  const page = await phone(rider, { path: `tracking/${ride.id}`, at: town.place(0, 0.05) });
  const car = page.getByTestId('car');
  await expect(car).toBeInViewport();
  await expect(page.getByTestId('my-dot')).toBeInViewport();

  await dragMap(page, 40, 0);
  await driver.ping(town.place(2, 2));
  await expect.poll(() => carSlant(page)).toBeCloseTo(1, 1);
  await expect(car).not.toBeInViewport();

  await tap(page, 'Recentre the map');
  await expect(car).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Recentre the map')).toBeHidden();
  const pin = await page.getByTestId('pickup-pin').boundingBox();
  const sheet = await page
    .getByRole('heading', { name: 'Your driver is on the way' })
    .boundingBox();
  expect(pin.y + pin.height).toBeLessThan(sheet.y - 24);

  const plate = page.getByText(driver.vehicle.plate, { exact: true });
  await pullSheet(page, 300);
  await expect(plate).not.toBeInViewport();
  await pullSheet(page, -300);
  await expect(plate).toBeInViewport({ ratio: 1 });
  const lastLine = page.getByText(/^You will see a banner/);
  await expect(lastLine).not.toBeInViewport();
  await pullSheet(page, -300);
  await expect(lastLine).toBeInViewport();

  await pullSheet(page, 300);
  await expect(lastLine).not.toBeInViewport();
  await pullSheet(page, 300);
  await expect(plate).not.toBeInViewport();
  await driver.api.changeStatus({ params: ride, body: { status: 'arrived' } });
  await expect(plate).toBeInViewport({ ratio: 1 });

  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.reload();
  await sees(page, 'Streets cannot be shown here just now.');
  await expect.poll(() => carSlant(page)).toBeCloseTo(1, 1);
  await sees(page, driver.vehicle.plate);
});

test("the page for Android's web view draws what it is sent, with no sign-in", async ({
  town,
  phone,
}) => {
  const page = await phone();
  const told = [];
  await page.exposeFunction('tellHost', (message) => told.push(JSON.parse(message).type));
  await page.addInitScript(() => (window.ReactNativeWebView = { postMessage: window.tellHost }));
  await page.goto(`${town.url}/app/map-view`);
  await expect.poll(() => told).toEqual(['listening']);

  const tile = page.waitForResponse((reply) => reply.url().includes('/tiles/') && reply.ok());
  const scene = {
    region: town.region,
    label: 'Map',
    pins: [{ kind: 'pickup', point: town.place(0, 0) }],
    car: { ...town.place(0.5, -0.25), angle: 0 },
    frame: boundsAround(town.region.centre, 1),
    following: true,
    covered: 0,
    margin: 20,
  };
  await page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(scene),
  );
  await tile;
  await expect.poll(() => carSlant(page)).toBeCloseTo(-0.5, 1);

  await page.getByRole('region', { name: 'Map' }).hover();
  await page.mouse.wheel(0, 120);
  await expect.poll(() => told).toEqual(expect.arrayContaining(['panned', 'moved']));
});

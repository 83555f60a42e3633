import { SECOND } from '@dlt/domain/time';
import { expect, test } from './support/fixtures';
import { button, choose, sees, tap } from './support/gestures';
import { rideAfter } from './support/jobs';
import { searchFor } from './support/riding';

test('a custom ride keeps what was typed over a reload, and can be cancelled', async ({
  town,
  phone,
}) => {
  const rider = await town.customer();
  const here = town.place(1, 1);
  const page = await phone(rider, { path: 'ride', at: here });

  await tap(page, 'Choose a destination');
  await searchFor(page, 'General Hospital');
  await choose(page, 'Custom vehicle');
  await choose(page.getByRole('dialog'), 'Pet friendly');
  await page.getByRole('textbox', { name: 'What do you need?' }).fill('One calm greyhound');
  await tap(page, 'Done');
  await tap(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note for the driver' }).click();
  await page.keyboard.type('By the postbox');
  await tap(page.getByRole('dialog', { name: 'Add a note' }), 'Done');

  await page.reload();
  await tap(page, 'Request this vehicle');
  await sees(page, 'Finding you a driver');
  expect((await rider.api.listTrips()).items).toMatchObject([
    {
      pickup: { lat: here.lat, lon: here.lon },
      customType: 'pet_friendly',
      customRequest: 'One calm greyhound',
      note: 'By the postbox',
    },
  ]);

  await page.goto(`${town.url}/app/`);
  await tap(page, /^Ride to General Hospital/);
  await tap(page, 'Cancel');
  await tap(page, 'Cancel ride');
  await sees(page, 'This ride was cancelled');
  await tap(page, 'Done');
  await sees(page, 'No upcoming bookings');
  await expect(button(page, /^Get a ride/)).toBeInViewport({ ratio: 1 });
});

test('a ride comes through a lost signal, a driver who cancels and a locked code', async ({
  town,
  phone,
}) => {
  const rider = await town.customer();
  await rider.api.changePreferences({ body: { pickupCode: true } });
  const { driver: first, ride } = await rideAfter(town, ['arriving'], { rider });
  const second = await town.driver({ name: 'Sample Second' });
  const move = (driver, body) => driver.api.changeStatus({ params: ride, body });
  await first.ping(town.place(1, 0));
  const page = await phone(rider, { path: `tracking/${ride.id}` });

  await test.step('an old position is said to be old, and stays when the signal goes', async () => {
    await expect(page.getByTestId('car')).toBeVisible();
    await expect(page.getByText(/^Last seen/)).toBeHidden();
    await town.advance(40 * SECOND);
    await sees(page, /^Last seen 4\d s ago$/);
    await page.context().setOffline(true);
    await sees(page, 'No connection');
    await expect(page.getByTestId('car')).toBeVisible();
    await expect(button(page, 'Cancel')).toBeDisabled();
    await page.context().setOffline(false);
  });

  await test.step('the search begins again without the driver who cancelled', async () => {
    await move(first, { status: 'cancelled' });
    await expect(page.getByRole('heading', { name: 'Finding you another driver' })).toBeVisible();
    await expect(page.getByTestId('car')).toBeHidden();
    await second.api.changeTerms({ body: { online: true } });
    await second.ping(town.place(0, 1));
    await town.advance(5 * SECOND);
    await second.api.acceptOffer({ params: (await second.api.listOffers()).items[0] });
    await sees(page, second.vehicle.plate);
  });

  await test.step('five wrong codes need the rider to confirm', async () => {
    const { pickupCode } = await rider.api.getTrip({ params: ride });
    await sees(page, pickupCode);
    for (const status of ['arriving', 'arrived']) await move(second, { status });
    const wrong = { status: 'on_trip', pickupCode: pickupCode === '0000' ? '1111' : '0000' };
    for (let tries = 0; tries < 5; tries++) await expect(move(second, wrong)).rejects.toThrow();
    await tap(page, 'This is the right car');
    await expect(button(page, 'This is the right car')).toBeHidden();
    await move(second, { status: 'on_trip' });
    await sees(page, 'On your way');
    await expect(page.getByRole('button', { name: 'Cancel', exact: true })).toBeHidden();
  });

  await test.step('the end shows the cash and takes a rating', async () => {
    await move(second, { status: 'completed', fareCash: 8.5, cashReceived: 8.5 });
    await sees(page, '£8.50 cash');
    await choose(page, '4 stars');
    await tap(page, /^Send/);
    await expect
      .poll(() => rider.api.getTrip({ params: ride }))
      .toMatchObject({ rating: { stars: 4 } });
  });
});

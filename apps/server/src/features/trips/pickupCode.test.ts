import { expect } from 'vitest';
import { inboxOf, move, rideAt, seenBy } from '../../../test/jobs';
import { test } from '../../../test/town';

test('the code goes to the customer alone, and starts the trip', async ({ town }) => {
  const { rider, driver, ride } = await rideAt(town, 'arrived', { pickupCode: true });
  const { pickupCode } = await seenBy(rider, ride);
  expect(pickupCode).toMatch(/^\d{4}$/);
  expect(await seenBy(driver, ride)).not.toHaveProperty('pickupCode');

  await expect(move(driver, ride, 'on_trip')).rejects.toMatchObject({
    code: 'pickup_code_required',
  });
  expect(await move(driver, ride, 'on_trip', { pickupCode })).toMatchObject({
    pickupCheck: 'passed',
  });
});

test('five wrong tries lock the code until the customer confirms', async ({ town }) => {
  const { rider, driver, ride } = await rideAt(town, 'arrived', { pickupCode: true });
  const { pickupCode } = await seenBy(rider, ride);
  const start = (typed) => move(driver, ride, 'on_trip', { pickupCode: typed });

  for (let tries = 0; tries < 4; tries++)
    await expect(start('wrong')).rejects.toMatchObject({ code: 'pickup_code_wrong' });
  await expect(start('wrong')).rejects.toMatchObject({ code: 'pickup_code_locked' });
  await expect(start(pickupCode)).rejects.toMatchObject({ code: 'pickup_code_locked' });
  expect((await inboxOf(rider))[0].title).toBe('Confirm your pickup');

  await expect(driver.api.confirmPickup({ params: ride })).rejects.toMatchObject({ status: 403 });
  await rider.api.confirmPickup({ params: ride });
  expect((await start(undefined)).status).toBe('on_trip');
});

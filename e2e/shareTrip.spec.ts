import { expect, test } from './support/fixtures';
import { tap, toggle } from './support/gestures';
import { rideAfter } from './support/jobs';

test('a rider shares one trip with a paused relative, who follows the car until it ends', async ({
  town,
  phone,
}) => {
  const { rider, driver, ride } = await rideAfter(town, ['arriving', 'arrived', 'on_trip']);
  const parent = await town.customer({ name: 'Sample Parent' });
  const link = await rider.api.inviteFamily({ body: { invitePhone: parent.phone } });
  await parent.api.acceptInvitation({ params: link, body: { code: link.code } });
  await rider.api.setSharing({ params: link, body: { sharing: false } });
  const viewer = await phone(parent, { path: 'family' });
  const paused = viewer.getByText('Sharing paused').filter({ visible: true });
  await expect(paused).toBeVisible();

  const owner = await phone(rider, { path: `tracking/${ride.id}` });
  await tap(owner, 'Share');
  await toggle(owner, 'Sample Parent');
  await expect(owner.getByText('For this trip only')).toBeVisible();

  await tap(viewer, /Sample Rider is sharing a ride with you/);
  await expect(viewer.getByText(driver.vehicle.plate)).toBeVisible();
  await driver.ping(town.place(1, 0));
  await expect(viewer.getByText('Position of the car')).toBeVisible();

  await driver.api.changeStatus({
    params: ride,
    body: { status: 'completed', fareCash: ride.fareEstimate },
  });
  await expect(paused).toBeVisible();
  await expect(viewer.getByText(driver.vehicle.plate)).toHaveCount(0);
  await expect(viewer.getByText('Sample Rider has finished a ride.')).toBeVisible();
});

/** A ride of 2 km from the centre, estimated at 7.32, which its driver has taken through these steps. */
export async function rideAfter(town, steps, { rider, driver } = {}) {
  rider ??= await town.customer({ name: 'Sample Rider' });
  driver ??= await town.driver();
  await driver.api.changeTerms({ body: { online: true } });
  await driver.ping(town.place(0, 0));
  await rider.api.requestRide({
    body: { pickup: town.place(0, 0), destination: town.place(2, 0), carClass: 'economy' },
  });
  const [offer] = (await driver.api.listOffers()).items;
  const ride = await driver.api.acceptOffer({ params: offer });
  for (const status of steps) await driver.api.changeStatus({ params: ride, body: { status } });
  return { rider, driver, ride };
}

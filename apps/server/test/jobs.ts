import { nextStatus } from '@dlt/domain/lifecycle';
import { HOUR, plus, SECOND } from '@dlt/domain/time';

/** A driver who is online, so many km north of the centre, where rides are picked up. */
export async function onlineDriver(town, km = 1, details = {}) {
  const driver = await town.driver(details);
  const { lat, lon } = town.place(km, 0);
  const ping = () => driver.api.ping({ body: { lat, lon, at: town.now().toISOString() } });
  await driver.api.changeTerms({ body: { online: true } });
  await ping();
  return { ...driver, ping };
}

/** Lets seconds pass while these drivers' phones keep pinging. */
export async function advancePinging(town, seconds, ...drivers) {
  for (let left = seconds; left > 0; left -= 30) {
    await town.advance(Math.min(left, 30) * SECOND);
    for (const driver of drivers) await driver.ping();
  }
}

export const requestRide = (town, rider, details = {}) =>
  rider.api.requestRide({
    body: {
      pickup: town.place(0, 0),
      destination: town.place(0, 2),
      carClass: 'economy',
      ...details,
    },
  });

export const offerTo = async (driver) => (await driver.api.listOffers()).items[0];

export const accept = (driver, { id }) => driver.api.acceptOffer({ params: { id } });

export const move = (person, { id }, status, details = {}) =>
  person.api.changeStatus({ params: { id }, body: { status, ...details } });

export const seenBy = (person, { id }) => person.api.getTrip({ params: { id } });

/** Newest first. */
export const inboxOf = async (person) => (await person.api.listNotifications()).items;

export async function stepTo(provider, trip, status) {
  while (trip.status !== status)
    trip = await move(provider, trip, nextStatus(trip), { fareCash: trip.fareEstimate });
  return trip;
}

export async function rideAt(town, status, profile = {}) {
  const [rider, driver] = [await town.customer(profile), await onlineDriver(town)];
  await requestRide(town, rider);
  const accepted = await accept(driver, await offerTo(driver));
  return { rider, driver, ride: await stepTo(driver, accepted, status) };
}

/** An hour's lesson that starts so many hours from now. */
export async function lessonAt(town, status, { inHours = 3, instructor, learner } = {}) {
  instructor ??= await town.instructor();
  learner ??= await town.customer();
  const start = plus(town.now(), inHours * HOUR);
  await instructor.api.addSlot({ body: { start, end: plus(start, HOUR) } });
  const requested = await learner.api.bookLesson({
    body: { instructorId: instructor.id, start, durationMin: 60, pickup: town.place(0, 0) },
  });
  return { learner, instructor, start, lesson: await stepTo(instructor, requested, status) };
}

import { offsetBy } from '@dlt/domain/geo';
import { plus, SECOND } from '@dlt/domain/time';
import { eq, isNotNull } from 'drizzle-orm';
import { expect } from 'vitest';
import { trips } from '../../../src/db/schema/trips';
import { allowing } from '../run';
import { AFTER_HOURS_INTERVAL } from './day';

/** Far fewer pings than real phones send, and still often enough for dispatch. */
const PING_INTERVAL = 50 * SECOND;

// The rules of who may see whom, stated again without the product's own lists.
const isAboard = ({ status }) => ['on_trip', 'in_progress'].includes(status);
const isComing = ({ status }) => ['accepted', 'arriving', 'en_route', 'arrived'].includes(status);
const isActive = (trip) => trip.status === 'searching' || isComing(trip) || isAboard(trip);

const MAY_SEE = {
  getProviderLocation: (viewer, fix, trip) =>
    viewer.id === trip.customerId &&
    fix.senderId === trip.providerId &&
    (isComing(trip) || isAboard(trip)) &&
    fix.sentAt >= trip.underWayAt,
  getCustomerLocation: (viewer, fix, trip) =>
    viewer.id === trip.providerId &&
    fix.senderId === trip.customerId &&
    trip.customerAgreed &&
    isComing(trip) &&
    fix.sentAt >= trip.underWayAt,
  getFamilyLocation(viewer, fix, { owner, ownTrips }) {
    const { consent } = owner.link;
    if (viewer !== owner.link.viewer || owner.gone || !consent || fix.sentAt < consent.since)
      return false;
    if (consent.tripId && !isActive(ownTrips.find(({ id }) => id === consent.tripId))) return false;
    const isTheirCar = (trip) =>
      isAboard(trip) && fix.senderId === trip.providerId && fix.sentAt >= trip.startedAt;
    return fix.senderId === owner.id || ownTrips.some(isTheirCar);
  },
};

/** Phones ping whether or not they should, each fix with a stamp that tells whose it is. */
async function sendPings(day, fixes) {
  const { dice, town } = day;
  const underWay = await day.tripsWhere(isNotNull(trips.expectedEndAt));
  const travellers = new Set(underWay.flatMap((trip) => [trip.customerId, trip.providerId]));
  const isBusy = ({ id, role }) => travellers.has(id) || (role === 'driver' && !day.closed);
  const senders = day
    .everyone()
    .filter((person) => !person.silent && (isBusy(person) || dice.chance(0.04)));
  await Promise.all(
    senders.map((sender, index) => {
      const at = plus(town.now(), index).toISOString();
      sender.spot = offsetBy(sender.spot, dice.between(-0.05, 0.05), dice.between(-0.05, 0.05));
      fixes.set(at, { senderId: sender.id, sentAt: town.now() });
      return sender.api.ping({ body: { ...sender.spot, at } });
    }),
  );
  day.tally.add('pings', senders.length);
}

async function look({ tally }, fixes, name, onlookers, subject) {
  await Promise.all(
    onlookers.map(async (viewer) => {
      const seen = await viewer.api[name]({ params: subject }).catch(
        allowing('not_found', 'signed_out'),
      );
      tally.add(`${name}: position ${seen?.position ? 'shown' : 'withheld'}`);
      if (!seen?.position) return;
      const entitled = MAY_SEE[name](viewer, fixes.get(seen.position.at), subject);
      expect(entitled, `${name} showed a ${viewer.role} ${JSON.stringify(seen)}`).toBe(true);
    }),
  );
}

async function lookAtTrip(day, fixes, watched) {
  const [trip] = await day.tripsWhere(eq(trips.id, watched.id));
  const customer = day.people.get(trip.customerId);
  const onlookers = [customer, customer?.link?.viewer, ...watched.providers, day.someone()].filter(
    Boolean,
  );
  for (const name of ['getProviderLocation', 'getCustomerLocation']) {
    await look(day, fixes, name, onlookers, { ...trip, ...watched });
  }
  if (customer?.link) await lookAtOwner(day, fixes, customer);
}

async function lookAtOwner(day, fixes, owner) {
  const ownTrips = await day.tripsWhere(eq(trips.customerId, owner.id));
  await look(day, fixes, 'getFamilyLocation', [owner.link.viewer, day.someone()], {
    ...owner.link.params,
    owner,
    ownTrips,
  });
}

/** Those concerned, those once concerned and strangers keep asking where people are. */
export async function* watching(day) {
  const fixes = new Map();
  for (;;) {
    await sendPings(day, fixes);
    // Looking later lets trips and links change under the stored fixes.
    yield day.closed ? AFTER_HOURS_INTERVAL : PING_INTERVAL;
    const owners = [...day.people.values()].filter(({ link }) => link);
    await lookAtOwner(day, fixes, day.dice.pick(owners));
    for (const watched of day.recentTrips) {
      if (day.dice.chance(watched.kind === 'ride' ? 0.08 : 0.015))
        await lookAtTrip(day, fixes, watched);
    }
  }
}

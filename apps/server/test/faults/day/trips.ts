import { LESSON_DURATIONS } from '@dlt/domain/contract/lessons';
import { nextStatus } from '@dlt/domain/lifecycle';
import { nextQuarter } from '@dlt/domain/starts';
import { ABOARD, UNFINISHED } from '@dlt/domain/statuses';
import { HOUR, MINUTE, SECOND } from '@dlt/domain/time';
import { and, eq } from 'drizzle-orm';
import { offers, trips } from '../../../src/db/schema/trips';
import { accept, move, requestRide } from '../../jobs';
import { allowing } from '../run';
import { CAR_MIX, shareTrip } from './lives';

const DIARY_REFUSALS = [
  'slot_taken',
  'not_open',
  'unreachable',
  'learner_busy',
  'too_late_to_move',
];
const SET_OFF_BEFORE = 10 * MINUTE;

const aStart = ({ town, dice }) =>
  new Date(nextQuarter(town.now().getTime() + dice.between(2, 4) * HOUR));

const countingRefusals =
  ({ tally }, codes) =>
  (error) => {
    allowing(...codes)(error);
    tally.add(`refused as ${error.code}`);
  };

function timeSpentIn({ town, dice }, { status, startsAt, endsAt }) {
  if (status === 'searching') return dice.between(2, 22) * SECOND;
  if (status === 'confirmed')
    return Math.min(Math.max(startsAt - town.now() - SET_OFF_BEFORE, 5 * MINUTE), HOUR);
  if (status === 'in_progress') return endsAt - startsAt;
  return dice.between(0.5, status === 'on_trip' ? 12 : 4) * MINUTE;
}

async function answerOffer({ town, dice, people }, ride) {
  const [offer] = await town.ctx.db
    .select()
    .from(offers)
    .where(and(eq(offers.rideId, ride.id), eq(offers.status, 'live')));
  const driver = people.get(offer?.driverId);
  if (!driver || driver.silent) return;
  await (dice.chance(0.15) ? driver.api.declineOffer({ params: offer }) : accept(driver, offer));
}

function takeStep(day, trip) {
  const { dice, people, town } = day;
  const [customer, provider] = [people.get(trip.customerId), people.get(trip.providerId)];
  if (!ABOARD.includes(trip.status) && dice.chance(0.04)) {
    return move(dice.pick([customer, provider ?? customer]), trip, 'cancelled', {
      reason: 'Plans changed',
    });
  }
  if (trip.status === 'searching') return answerOffer(day, trip);
  if (trip.status === 'requested' && dice.chance(0.1)) return move(provider, trip, 'declined');
  if (trip.status === 'confirmed' && trip.startsAt - town.now() > SET_OFF_BEFORE) {
    const change = { params: trip, body: { start: aStart(day) } };
    return (
      dice.chance(0.2) &&
      customer.api.changeLesson(change).catch(countingRefusals(day, DIARY_REFUSALS))
    );
  }
  const cash = { fareCash: trip.quote, cashReceived: dice.pick([trip.quote, trip.quote, 0]) };
  return move(provider, trip, nextStatus(trip), cash).catch(
    countingRefusals(day, ['job_under_way']),
  );
}

async function* tripStory(day, { id, kind }, customer) {
  const { dice, tally } = day;
  const read = async () => (await day.tripsWhere(eq(trips.id, id)))[0];
  const watched = { id, kind, customerAgreed: dice.chance(0.5), providers: new Set() };
  day.recentTrips.add(watched);
  if (watched.customerAgreed)
    await customer.api.setCustomerVisible({ params: { id }, body: { visible: true } });
  await shareTrip(day, customer, id);

  let trip = await read();
  while (UNFINISHED.includes(trip.status)) {
    if (trip.providerId) watched.providers.add(day.people.get(trip.providerId));
    if (dice.chance(trip.kind === 'lesson' ? 0.015 : 0.002)) {
      tally.add('trips left to the timers');
      break;
    }
    yield timeSpentIn(day, trip);
    trip = await read();
    if (UNFINISHED.includes(trip.status)) await takeStep(day, trip);
    trip = await read();
  }

  if (trip.status === 'completed' && dice.chance(0.4)) {
    await customer.api.rateTrip({
      params: trip,
      body: { stars: dice.pick([3, 4, 5]), comment: 'Thanks' },
    });
  }
  yield 5 * MINUTE;
  day.recentTrips.delete(watched);
}

function askForRide(day, customer) {
  const ride = { pickup: day.somewhere(), destination: day.somewhere(), ...day.dice.pick(CAR_MIX) };
  // No driver has such a car.
  if (day.dice.chance(0.01)) Object.assign(ride, { carClass: 'custom', customType: 'executive' });
  return requestRide(day.town, customer, ride).catch(countingRefusals(day, ['ride_active']));
}

/** Without a look at the free starts, so that many ask for a time that is taken. */
function askForLesson(day, { api }) {
  const body = {
    instructorId: day.someone('instructor').id,
    start: aStart(day),
    durationMin: day.dice.pick(LESSON_DURATIONS),
    pickup: day.somewhere(),
  };
  return api.bookLesson({ body }).catch(countingRefusals(day, DIARY_REFUSALS));
}

/** People ask for rides and lessons, about 125 an hour, until there have been so many. */
export async function* demand(day, count) {
  while (day.tally.of('trips') < count) {
    const customer = day.someone('customer');
    const trip = await (day.dice.chance(0.3) ? askForLesson : askForRide)(day, customer);
    if (!trip) continue;
    day.tally.add('trips');
    day.begin(tripStory(day, trip, customer));
    yield day.dice.between(0, 58) * SECOND;
  }
  day.closed = true;
}

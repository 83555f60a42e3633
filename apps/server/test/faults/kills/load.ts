import { setTimeout } from 'node:timers/promises';
import { nextStatus } from '@dlt/domain/lifecycle';
import { nextQuarter } from '@dlt/domain/starts';
import { DAY, HOUR, plus } from '@dlt/domain/time';
import { book } from '../../diaries';
import { accept, move, offerTo, requestRide } from '../../jobs';
import { allowing } from '../run';

/** The clock leaps at each restart, so a timer may end a trip under someone's hands. */
const OVERTAKEN = ['offer_gone', 'wrong_status', 'too_soon', 'too_many_unanswered', 'ride_active'];
const PAUSE = 100;

/** The amounts only ever rise, so that an older one in the database shows. */
async function settleUp({ ledger }, provider, trip) {
  const fareCash = trip.fareEstimate;
  ledger.note(await move(provider, trip, 'completed', { fareCash, cashReceived: 1 }));
  ledger.note(await provider.api.recordCash({ params: trip, body: { fareCash, cashReceived: 2 } }));
}

async function rides(run, carClass) {
  const { town, line, ledger } = run;
  const rider = line.phoneOf(await town.customer());
  const driver = line.phoneOf(await town.driver({ vehicle: { carClass } }));
  return async () => {
    await driver.api.changeTerms({ body: { online: true } });
    await driver.api.ping({ body: { ...town.place(1, 0), at: town.now() } });
    await requestRide(town, rider, { carClass }).then(
      (ride) => ledger.note(ride),
      allowing('ride_active'),
    );
    const offer = await offerTo(driver);
    if (!offer) return setTimeout(PAUSE);

    let ride = ledger.note(await accept(driver, offer));
    while (ride.status !== 'on_trip')
      ride = ledger.note(await move(driver, ride, nextStatus(ride)));
    await settleUp(run, driver, ride);
  };
}

async function hopelessRides({ town, line, ledger }) {
  const rider = line.phoneOf(await town.customer());
  let askAt = town.now();
  return async () => {
    if (town.now() < askAt) return setTimeout(PAUSE);
    askAt = plus(town.now(), HOUR);
    ledger.note(await requestRide(town, rider, { carClass: 'custom', customType: 'estate' }));
  };
}

/** Some requests go unanswered, some lessons are never held, and the rest are recorded afterwards. */
async function lessons(run) {
  const { town, line, ledger, dice } = run;
  const [instructor, learner] = [await town.instructor(), await town.customer()];
  await instructor.api.addSlot({ body: { start: town.now(), end: plus(town.now(), 365 * DAY) } });
  const [teacher, pupil] = [line.phoneOf(instructor), line.phoneOf(learner)];
  const toRecord = [];
  let start = 0;
  return async () => {
    if (new Date(toRecord[0]?.start) < town.now()) return settleUp(run, teacher, toRecord.shift());
    if (start > plus(town.now(), 12 * HOUR)) return setTimeout(PAUSE);

    start = Math.max(start + HOUR, nextQuarter(town.now().getTime() + 4 * HOUR));
    const lesson = ledger.note(
      await book(town, teacher, '', { learner: pupil, start: new Date(start) }),
    );
    if (dice.chance(0.3)) return;
    ledger.note(await move(teacher, lesson, 'confirmed'));
    if (dice.chance(0.5)) toRecord.push(lesson);
  };
}

/** Makes the people in `run.town`, and answers with one round of each group's doings. */
export async function mixedLoad(run) {
  const rounds = [await hopelessRides(run)];
  for (const carClass of ['economy', 'comfort', 'van'])
    rounds.push(await rides(run, carClass), await lessons(run), await lessons(run));
  return rounds.map((round) => () => round().catch(allowing(...OVERTAKEN)));
}

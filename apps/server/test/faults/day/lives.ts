import { DAY, MINUTE, plus } from '@dlt/domain/time';
import { linkUp } from '../../family';
import { allowing } from '../run';

export const CAR_MIX = [
  ...['economy', 'economy', 'economy', 'economy', 'comfort', 'comfort', 'van'].map((carClass) => ({
    carClass,
  })),
  { carClass: 'custom', customType: 'wheelchair_accessible' },
];

async function* shift({ dice, tally }, driver) {
  const setOnline = (online) => driver.gone || driver.api.changeTerms({ body: { online } });
  while (!driver.gone) {
    await setOnline(true);
    yield dice.between(10, 240) * MINUTE;
    driver.silent = dice.chance(0.6);
    if (driver.silent) tally.add('phones gone silent');
    else await setOnline(false);
    yield dice.between(1, 15) * MINUTE;
    driver.silent = false;
  }
}

/** `link.consent` is what the owner last agreed to: since when, and for which trip if for one only. */
async function* familyLife(day, owner) {
  const viewer = day.welcome('relative', await day.town.customer());
  const link = { ...(await linkUp(owner, viewer)), viewer, consent: { since: day.town.now() } };
  owner.link = link;
  for (;;) {
    yield day.dice.between(10, 120) * MINUTE;
    if (owner.gone || viewer.gone) return;
    if (day.dice.chance(0.03)) break;
    link.consent = link.consent ? undefined : { since: day.town.now() };
    await link.share(link.consent !== undefined);
  }
  await day.dice.pick([owner, viewer]).api.endFamilyLink(link);
  Object.assign(link, { consent: undefined, ended: true });
}

/** Whoever has paused a link turns it on for this trip. */
export async function shareTrip({ town, tally }, { link }, tripId) {
  if (!link || link.consent || link.ended || link.viewer.gone) return;
  await link.share(true, { id: tripId });
  link.consent = { since: town.now(), tripId };
  tally.add('trips shared with family');
}

export const MOVES_IN = {
  async customer(day) {
    const customer = day.welcome('customer', await day.town.customer());
    if (day.dice.chance(0.3)) day.begin(familyLife(day, customer), { background: true });
  },
  async driver(day) {
    const vehicle = CAR_MIX[day.town.people % CAR_MIX.length];
    day.begin(shift(day, day.welcome('driver', await day.town.driver({ vehicle }))), {
      background: true,
    });
  },
  async instructor(day) {
    const { api } = day.welcome('instructor', await day.town.instructor());
    await api.addSlot({ body: { start: day.town.now(), end: plus(day.town.now(), 30 * DAY) } });
    // Online, so that there is a position to give away between lessons.
    await api.changeTerms({ body: { online: true } });
  },
};

/** Someone deletes their account every few minutes, and a newcomer takes their place. */
export async function* departures(day) {
  for (;;) {
    yield day.dice.between(1, 15) * MINUTE;
    const person = day.someone();
    person.gone = await person.api.deleteMe().then(() => true, allowing('trip_active'));
    day.tally.add(person.gone ? 'accounts deleted' : 'refused as trip_active');
    if (person.gone) await MOVES_IN[person.role]?.(day);
  }
}

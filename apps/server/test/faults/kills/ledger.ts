import { sql } from 'drizzle-orm';

// prettier-ignore
const IN_ORDER = [
  'requested', 'searching', 'confirmed', 'accepted', 'en_route', 'arriving', 'arrived', 'in_progress',
  'on_trip', 'no_driver', 'declined', 'cancelled', 'completed',
];

/** Who is told what by the timers of a trip that was left alone, by how it ended. */
const timerNotices = ({ ending, status }) =>
  ({
    no_driver: ['customer ride_no_driver'],
    unanswered: ['customer lesson_declined', 'provider lesson_declined'],
    not_held: ['provider leave_reminder', 'customer running_late', 'customer lesson_cancelled'],
    overdue: [`customer ride_${status}`, `provider ride_${status}`],
  })[ending];

const TRIPS = sql`
  select id, kind, status, coalesce(end_cause, status) as ending, cash_received::float8 as cash,
    array(
      select case user_id when customer_id then 'customer ' else 'provider ' end || type
      from notifications where trip_id = trips.id and type <> 'ride_offer'
    ) as notices
  from trips`;

/** All that the server has acknowledged. */
export class Ledger {
  trips = new Map();

  constructor(tally) {
    this.tally = tally;
  }

  note(trip) {
    const { id, status, cashReceived } = trip;
    const entry = this.trips.get(id) ?? { statuses: new Set(), cash: null };
    if (!entry.statuses.has(status))
      this.tally.add(`acknowledged ${entry.statuses.size ? 'statuses' : 'bookings'}`);
    if (cashReceived !== entry.cash) this.tally.add('acknowledged cash records');
    this.trips.set(id, { statuses: entry.statuses.add(status), cash: cashReceived });
    return trip;
  }

  /** A trip may be further on than was acknowledged, as a reply can be lost, but never behind. */
  async lossesIn(db) {
    const stored = new Map((await db.execute(TRIPS)).rows.map((trip) => [trip.id, trip]));
    return [...this.trips].flatMap(([id, { statuses, cash }]) => {
      const trip = stored.get(id);
      const [, ...moves] = statuses;
      const isKept = (status) =>
        IN_ORDER.indexOf(trip.status) >= IN_ORDER.indexOf(status) &&
        trip.notices.includes(`customer ${trip.kind}_${status}`);
      return trip && moves.every(isKept) && trip.cash >= cash
        ? []
        : { id, statuses, cash, stored: trip };
    });
  }

  /** For the end, when every request has its answer and every timer has had its time. */
  async misfiresIn(db) {
    return (await db.execute(TRIPS)).rows.filter(({ id, status, ending, notices }) => {
      const due = timerNotices({ ending, status });
      if (due) this.tally.add(`trips ended by a timer: ${ending}`);
      const hasEnded = due
        ? due.every((notice) => notices.includes(notice))
        : ending === 'completed';
      return !hasEnded || !this.trips.has(id) || new Set(notices).size < notices.length;
    });
  }
}

import { randomUUID } from 'node:crypto';
import { endpoints } from '@dlt/domain/contract';
import { MINUTE, SECOND } from '@dlt/domain/time';
import { mapValues, minBy } from 'es-toolkit';
import { expect } from 'vitest';
import { trips } from '../../../src/db/schema/trips';
import { newDice, Tally } from '../run';

const TICK = 10 * SECOND;
const LOST_REPLIES = 0.1;
/** The last lessons take hours in which little happens, and those would be most of a short run. */
export const AFTER_HOURS_INTERVAL = 5 * MINUTE;

/** A town's people, and their stories: async generators that yield how long to wait. */
export class Day {
  dice = newDice();
  tally = new Tally();
  /** Everyone there has ever been, by id. Those who deleted their account are `gone`. */
  people = new Map();
  /** Trips, for as long as somebody might look at them. */
  recentTrips = new Set();
  /** Nobody will ask for another trip. */
  closed = false;
  stories = new Set();

  constructor(town) {
    this.town = town;
  }

  /** Takes someone in, with a phone that now and then misses a reply and sends the request again. */
  welcome(role, person) {
    const resending = (name) => async (input) => {
      const send = person.withHeaders({ 'idempotency-key': randomUUID() })[name];
      const answer = await send(input);
      if (this.dice.chance(LOST_REPLIES)) {
        expect(await send(input)).toEqual(answer);
        this.tally.add('requests sent twice');
      }
      return answer;
    };
    const api = mapValues(person.api, (call, name) =>
      endpoints[name].method === 'POST' && name !== 'ping' ? resending(name) : call,
    );
    const resident = { ...person, role, api, spot: this.somewhere() };
    this.people.set(person.id, resident);
    return resident;
  }

  everyone(role) {
    return [...this.people.values()].filter(
      (person) => !person.gone && (!role || person.role === role),
    );
  }

  someone(role) {
    return this.dice.pick(this.everyone(role));
  }

  somewhere() {
    return this.town.place(this.dice.between(-3, 3), this.dice.between(-3, 3), 'Sample Street');
  }

  tripsWhere(condition) {
    return this.town.ctx.db.select().from(trips).where(condition);
  }

  begin(story, { background = false } = {}) {
    this.stories.add({ story, background, dueAt: this.town.now().getTime() });
  }

  /** Runs one story at a time, so that a seed gives one day, until only the background is left. */
  async pass() {
    while ([...this.stories].some(({ background }) => !background)) {
      const next = minBy([...this.stories], ({ dueAt }) => dueAt);
      const tick = Math.ceil(next.dueAt / TICK) * TICK;
      if (tick > this.town.now()) await this.town.advanceTo(tick);
      const { done, value: wait } = await next.story.next();
      if (done) this.stories.delete(next);
      else next.dueAt += wait;
    }
  }
}

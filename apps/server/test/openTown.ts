import { randomUUID } from 'node:crypto';
import { createClient } from '@dlt/domain/contract/client';
import { offsetBy } from '@dlt/domain/geo';
import { plus } from '@dlt/domain/time';
import { accounts, sessions, users } from '../src/db/schema/accounts';
import { providers, vehicles } from '../src/db/schema/providers';
import { routes, schedule } from '../src/features';
import { localGateway } from '../src/features/notifications/gateway';
import { buildApp } from '../src/http/app';
import { StillClock } from '../src/runtime/clock';
import { hashToken } from '../src/runtime/secrets';
import { settingsFile } from '../src/runtime/settings';
import { advanceTo } from '../src/runtime/sweeper';
import { Wakeups } from '../src/runtime/wakeups';
import { log } from './database';

/** A Monday in winter, when the sample town's clocks show UTC. */
const OPENING_TIME = new Date('2027-01-11T06:00:00Z');

/** The real server on an empty database and a still clock, with people made to order. */
class Town {
  people = 0;

  constructor(ctx, app) {
    this.ctx = ctx;
    this.app = app;
  }

  now() {
    return this.ctx.clock.now();
  }

  advance(milliseconds) {
    return this.advanceTo(plus(this.now(), milliseconds));
  }

  advanceTo(instant) {
    return advanceTo(this.ctx, schedule, new Date(instant));
  }

  /** A place so many km north and east of the centre. */
  place(northKm, eastKm, label = `${northKm} north, ${eastKm} east`) {
    return { ...offsetBy(this.ctx.region.centre, northKm, eastKm), label, address: label };
  }

  /** Every endpoint as a function. A refusal rejects with `{status, code, message}`. */
  client(headers = {}) {
    return createClient(async ({ method, url, body }) => {
      const reply = await this.app.inject({ method, url, body, headers });
      const content = reply.headers['content-type']?.includes('json')
        ? reply.json()
        : reply.body || undefined;
      if (reply.statusCode >= 400)
        throw Object.assign(new Error(), content, { status: reply.statusCode });
      return content;
    });
  }

  async customer({ operator = false, ...profile } = {}) {
    const { db } = this.ctx;
    const [id, token, createdAt] = [randomUUID(), randomUUID(), this.now()];
    const number = ++this.people;
    const user = {
      id,
      name: `Sample Person ${number}`,
      phone: `+${447700900000 + number}`,
      language: 'en',
      createdAt,
      ...profile,
    };
    await db.insert(accounts).values({ id, authId: `sample-${number}`, operator });
    await db.insert(users).values(user);
    await db.insert(sessions).values({ tokenHash: hashToken(token), accountId: id, createdAt });

    const headers = { authorization: `Bearer ${token}` };
    const withHeaders = (more) => this.client({ ...headers, ...more });
    return { ...user, headers, withHeaders, api: withHeaders({}) };
  }

  operator() {
    return this.customer({ operator: true });
  }

  /** A verified driver, offline. */
  async driver({ vehicle, ...details } = {}) {
    const person = await this.customer();
    const car = {
      make: 'Toyota',
      model: 'Yaris',
      colour: 'Blue',
      plate: `SA${this.people} MPL`,
      carClass: 'economy',
      seats: 4,
      ...vehicle,
    };
    await this.ctx.db.insert(providers).values({
      userId: person.id,
      kind: 'driver',
      status: 'verified',
      name: person.name,
      licenceNo: `LICENCE${this.people}`,
      licenceExpires: '2030-01-01',
      insuranceExpires: '2030-01-01',
      ...details,
    });
    await this.ctx.db.insert(vehicles).values({ providerId: person.id, ...car });
    return { ...person, vehicle: car };
  }

  /** A verified instructor at 40 an hour, with an empty diary. */
  instructor(details = {}) {
    return this.driver({
      kind: 'instructor',
      certificateNo: `CERT${this.people + 1}`,
      certificateExpires: '2030-01-01',
      transmission: 'manual',
      hourlyPrice: 40,
      ...details,
    });
  }
}

/** Takes `db`, `region` and any other parts of the context. */
export async function openTown(parts) {
  const wakeups = new Wakeups();
  const ctx = {
    clock: new StillClock(OPENING_TIME),
    settings: settingsFile.parse({}),
    wakeups,
    gateway: localGateway(wakeups),
    log,
    ...parts,
  };
  return new Town(ctx, await buildApp(ctx, routes));
}

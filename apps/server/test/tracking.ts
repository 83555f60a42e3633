import { HOUR, plus, SECOND } from '@dlt/domain/time';
import { expect, vi } from 'vitest';
import { trips } from '../src/db/schema/trips';
import { announceMove } from '../src/features/trips/announce';
import { transaction } from '../src/runtime/context';

/** Sends a fix that the phone stamped `seconds` after the town's time. */
export function pingFrom(town, { api }, fix, seconds = 0) {
  return api.ping({ body: { ...fix, at: plus(town.now(), seconds * SECOND).toISOString() } });
}

/** A lesson at the town's centre, an hour from now, whose instructor has just set off. */
export async function carOnItsWay(town, { provider: given, ...details } = {}) {
  const [customer, provider] = [await town.customer(), given ?? (await town.instructor())];
  const startsAt = details.startsAt ?? plus(town.now(), HOUR);
  const trip = await transaction(town.ctx, async (tx) => {
    const [after] = await tx.db
      .insert(trips)
      .values({
        kind: 'lesson',
        status: 'en_route',
        customerId: customer.id,
        providerId: provider.id,
        vehicle: { customType: null, ...provider.vehicle },
        startsAt,
        endsAt: plus(startsAt, HOUR),
        pickup: town.place(0, 0),
        quote: 40,
        requestedAt: town.now(),
        underWayAt: town.now(),
        ...details,
      })
      .returning();
    await announceMove(tx, { before: null, after });
    return after;
  });

  const params = { id: trip.id };
  return {
    trip,
    params,
    customer,
    provider,
    ping: (fix, seconds) => pingFrom(town, provider, fix, seconds),
    look: (query) => customer.api.getProviderLocation({ params, query }),
    moveTo: (status, more) => provider.api.changeStatus({ params, body: { status, ...more } }),
    notices: async (type) =>
      (await customer.api.listNotifications()).items.filter((item) => item.type === type),
  };
}

/** Starts a poll and resolves once it is waiting, with its answer still to come. */
export async function waitingOn(town, poll) {
  const { cursor } = await poll();
  const listen = vi.spyOn(town.ctx.wakeups, 'listen');
  const wake = vi.spyOn(town.ctx.wakeups, 'wake');
  const reply = poll({ after: cursor, wait: 25 });
  const [topic] = await vi.waitUntil(() => listen.mock.lastCall);
  listen.mockRestore();
  // Reads are answered in turn, so after this one the waiting poll has made its first.
  await poll();
  wake.mockClear();

  return async () => {
    const answer = await reply;
    expect(wake).toHaveBeenCalledWith(topic);
    return answer;
  };
}

import { DAY, plus } from '@dlt/domain/time';
import { expect } from 'vitest';
import { test } from '../routes/stage';
import { fieldsOf, withBadEnvelope, withBadField } from './malformed/mutations';
import { newDice, options, Tally } from './run';

const PARTIES = ['customer', 'provider', 'family viewer', 'operator'];

// An overlong address is turned away before it reaches the API.
const isClearRefusal = (status, text) =>
  status === 431 || (status < 500 && /^{"code":"\w+","message":"./.test(text));

/** Each example with the callers for whom it succeeds, so that its mutations reach the service. */
async function targetsOn({ examples, callersOf, send, rewind }) {
  const targets = [];
  for (const example of examples) {
    const callers = [];
    for (const caller of PARTIES.map((role) => callersOf(example.endpoint)[role])) {
      if ((await send(caller, await example.request())).status < 400) callers.push(caller);
      if (example.endpoint.method !== 'GET') await rewind();
    }
    expect(callers, `Callers for whom ${example.title} succeeds`).not.toEqual([]);
    targets.push({ example, callers, fields: fieldsOf(example.endpoint) });
  }
  return targets;
}

/** An odd value that is stored can fail later: in somebody's read, or in a timer. */
async function laterFailures({ scene: { town }, send }, reads) {
  const failures = await Promise.all(
    reads.map(async ({ example, callers }) => {
      const { status } = await send(callers[0], await example.request());
      return status >= 500 ? `then ${example.title} gave ${status}` : [];
    }),
  );
  town.ctx.clock.set(plus(town.now(), 3 * DAY));
  await town.advance(0).catch((error) => failures.push(`then: ${error.message}`));
  return failures.flat();
}

test(`${options.REQUESTS} malformed requests give no 5xx, then or later`, async ({ stage }) => {
  const [dice, tally, failures, followedUp] = [newDice(), new Tally(), new Set(), new Set()];
  const targets = await targetsOn(stage);
  const reads = targets.filter(
    ({ example: { name, endpoint } }) =>
      endpoint.method === 'GET' && (endpoint.access !== 'public' || name === 'readCalendarFeed'),
  );
  const realIds = Object.values(stage.scene).flatMap(({ id }) => id ?? []);
  // One ticket for each field, and one for the envelope.
  const tickets = targets.flatMap((target) =>
    [undefined, ...target.fields].map((field) => ({ ...target, field })),
  );

  for (let sent = 0; sent < options.REQUESTS; sent++) {
    const { example, callers, field } = tickets[sent % tickets.length];
    const request = await (field
      ? withBadField(dice, example, field, realIds)
      : withBadEnvelope(dice, example));
    const fail = (how) => failures.add(`${example.title}, ${request.fault}: ${how}`);
    if (dice.chance(0.5))
      request.headers = { 'idempotency-key': `key-${sent}`, ...request.headers };

    const { status, text } = await stage.send(dice.pick(callers), request);
    tally.add(`answered ${status}`);
    if (status >= 400 && !isClearRefusal(status, text)) fail(`${status} ${text}`);
    if (status >= 400 || request.method === 'GET') continue;

    if (field && !followedUp.has(example.title + request.fault)) {
      followedUp.add(example.title + request.fault);
      (await laterFailures(stage, reads)).forEach(fail);
    }
    await stage.rewind();
  }

  tally.add('odd values stored, and followed through every read and the timers', followedUp.size);
  tally.print(`Malformed requests to ${targets.flatMap(({ fields }) => fields).length} fields`);
  expect([...failures]).toEqual([]);
});

import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import { endpoints } from '@dlt/domain/contract';
import { expect } from 'vitest';
import { routes } from '../../src/features';
import { aboutRoutes } from '../../src/http/aboutRoutes';
import { buildApp } from '../../src/http/app';
import { test } from './stage';

const row = (...cells) => cells.join(' | ');

/** The tables of the docs are the expectation, so a change of access is a change to that page. */
const [, secretsTable, statusTable] = readFileSync(
  new URL('../../../../docs/access.md', import.meta.url),
  'utf8',
)
  .match(/(^\|.*\n)+/gm)
  .map((table) =>
    table
      .trim()
      .split('\n')
      .toSpliced(1, 1)
      .map((line) =>
        row(
          ...line
            .split('|')
            .slice(1, -1)
            .map((cell) => cell.trim()),
        ),
      ),
  );

const titleOf = ({ method, path }) => `\`${method} ${path}\``;
const aboutExamples = aboutRoutes().map(({ endpoint }) => ({
  endpoint,
  title: titleOf(endpoint),
  request: () => ({ method: endpoint.method, url: endpoint.path }),
}));

const secretsIn = ({ customer, instructor, fixes }) => ({
  "The customer's name": customer.name,
  "The customer's phone number": customer.phone,
  "The customer's address": customer.home.address,
  "The customer's position": fixes.customer.lat,
  'The pickup code': /"pickupCode": ?"\d/,
  "The car's position": fixes.car.lat,
  "The provider's phone number": instructor.phone,
  "The provider's licence number": instructor.form.licenceNo,
  'The centre of the service area': instructor.serviceArea.lat,
});

async function mountedRoutes(ctx) {
  const mounted = [];
  const watch = ({ fastify }) => fastify.addHook('onRoute', (route) => void mounted.push(route));
  subscribe('fastify.initialization', watch);
  const app = await buildApp(ctx, routes).finally(() =>
    unsubscribe('fastify.initialization', watch),
  );
  await app.ready();
  await app.close();
  // Fastify answers HEAD through the gate and the handler of the GET.
  return new Set(mounted.filter(({ method }) => method !== 'HEAD').map(titleOf));
}

test('every endpoint of the contract is mounted, and every mounted route has a row', async ({
  town,
}) => {
  const mounted = await mountedRoutes(town.ctx);

  expect(
    Object.values(endpoints)
      .map(titleOf)
      .filter((title) => !mounted.has(title)),
  ).toEqual([]);
  expect(mounted).toEqual(new Set(statusTable.join().match(/`.*?`/g)));
});

test('each route answers each caller as docs/access.md says', async ({ stage }) => {
  const { scene, examples, callersOf, send, rewind } = stage;
  const roles = Object.keys(callersOf({}));
  const shown = Object.fromEntries(roles.map((role) => [role, '']));

  const statuses = [row('Route', ...roles)];
  for (const example of [...aboutExamples, ...examples]) {
    const cells = [];
    for (const [role, caller] of Object.entries(callersOf(example.endpoint))) {
      const { status, text } = await send(caller, await example.request());
      cells.push(status < 400 ? `**${status}**` : status);
      // The feed's address is itself the customer's secret, and every caller here was given it.
      if (example.name !== 'readCalendarFeed') shown[role] += text;
      if (example.endpoint.method !== 'GET' && status < 400) await rewind();
    }
    statuses.push(row(example.title, ...cells));
  }

  const holds = (text, secret) =>
    secret instanceof RegExp ? secret.test(text) : text.includes(secret);
  const secrets = Object.entries(secretsIn(scene)).map(([what, secret]) =>
    row(what, ...roles.map((role) => (holds(shown[role], secret) ? '**yes**' : 'no'))),
  );
  expect.soft(statuses).toEqual(statusTable);
  expect([row('In any reply', ...roles), ...secrets]).toEqual(secretsTable);
});

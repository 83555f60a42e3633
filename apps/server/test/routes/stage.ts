import { endpoints } from '@dlt/domain/contract';
import { requestFor } from '@dlt/domain/contract/client';
import { freePort } from '../../src/cli/site';
import { demoIdentity } from '../../src/demo/identity';
import { standInSettings } from '../../src/demo/standInSettings';
import { signIn } from '../accounts';
import { bookmark } from '../bookmark';
import { onlineDriver } from '../jobs';
import { busyScene } from '../scene';
import { test as base } from '../town';
import { inputsFor } from './examples';

const HOST = '127.0.0.1';

/** At least one for each endpoint of the contract, in its order. */
function examplesFrom(inputs) {
  return Object.entries(endpoints).flatMap(([name, endpoint]) => {
    const keys = Object.keys(inputs).filter((key) => key.split(',')[0] === name);
    return (keys.length > 0 ? keys : [name]).map((key) => ({
      name,
      endpoint,
      title: key.replace(name, `\`${endpoint.method} ${endpoint.path}\``),
      input: async () =>
        typeof inputs[key] === 'function' ? inputs[key]() : structuredClone(inputs[key] ?? {}),
      async request() {
        return requestFor(name, await this.input());
      },
    }));
  });
}

async function callersIn({ town, customer, instructor, driver, viewer, operator }) {
  const instructors = { provider: instructor, 'other provider': await town.instructor() };
  const drivers = { provider: driver, 'other provider': await onlineDriver(town, 2) };
  const [newcomer, stranger] = [await signIn(town, 'newcomer'), await town.customer()];
  return ({ access }) => ({
    'signed out': { headers: {} },
    'no profile': newcomer,
    stranger,
    customer,
    ...(access === 'driver' ? drivers : instructors),
    'family viewer': viewer,
    operator,
  });
}

/** The busy scene on a real port, with the demo's sign-in and an example of every request. */
export const test = base.extend({
  site: async ({}, use) => {
    const port = await freePort(HOST, 0);
    const origin = `http://${HOST}:${port}`;
    await use({ port, origin, identity: await demoIdentity(origin, [origin]) });
  },
  overrides: ({ site }, use) =>
    use({ issuer: site.identity.issuer, settings: standInSettings.parse({}) }),

  stage: async ({ town, site }, use) => {
    await site.identity.mountOn(town.app);
    await town.app.listen({ host: HOST, port: site.port });
    const scene = await busyScene(town);

    /** `text`, if there is any, is sent as it is in place of `body`. */
    async function send(caller, { method, url, body, text, headers }) {
      const isForm = body instanceof FormData;
      const reply = await fetch(site.origin + url, {
        method,
        redirect: 'manual',
        body: text ?? (isForm ? body : JSON.stringify(body)),
        headers: {
          ...(!isForm && { 'content-type': 'application/json' }),
          ...caller.headers,
          ...headers,
        },
      });
      return { status: reply.status, text: await reply.text() };
    }

    await use({
      scene,
      send,
      examples: examplesFrom(inputsFor(scene, site)),
      callersOf: await callersIn(scene),
      rewind: await bookmark(town),
    });
  },
});

import { request } from 'node:http';
import { pipeline, Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import pidusage from 'pidusage';
import { expect, onTestFinished, test, vi } from 'vitest';
import { picture } from '../applications';
import { customerOn } from '../machine';
import { startBuiltServer } from '../processes';

const MB = 2 ** 20;
const HEAP_CAP_MB = 192;
/** Buffers and pixels are not on the heap, so the whole process is watched too. */
const MOST_GROWTH = 300 * MB;
/** "Quickly" is counted in bytes taken, which a slow machine does not change. Sockets hold some. */
const MOST_TAKEN = 64 * MB;

const JSON_BODY = { 'content-type': 'application/json' };
const FORM = { 'content-type': 'multipart/form-data; boundary=x' };
const part = (disposition) => `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
const PHOTO = part('name="file"; filename="photo.jpg"');

// prettier-ignore
const ENDLESS = [
  ['JSON of a declared length', 413, '/rides', { ...JSON_BODY, 'content-length': 1024 * MB }, ''],
  ['JSON in chunks', 413, '/rides', JSON_BODY, '{"note":"'],
  ['text to a public route', 413, '/auth/session', { 'content-type': 'text/plain' }, ''],
  ['a body with no valid token', 401, '/uploads', { ...FORM, authorization: '' }, PHOTO],
  ['a photo', 413, '/uploads', FORM, PHOTO],
  ['a form field', 413, '/uploads', FORM, part('name="note"')],
  ['a form with no parts', 413, '/uploads', FORM, ''],
  ['a form where JSON belongs', 400, '/rides', FORM, PHOTO],
];

/** Sends `opening` and then up to so many megabytes, and stops as soon as there is an answer. */
function pour(url, headers, opening, megabytes = 1024) {
  const chunk = Buffer.alloc(MB / 16, 'a');
  let taken = 0;
  function* body() {
    yield opening;
    for (; taken < megabytes * MB; taken += chunk.length) yield chunk;
  }
  return new Promise((resolve, reject) => {
    const sending = request(url, { method: 'POST', headers }, ({ statusCode }) => {
      resolve({ status: statusCode, taken });
      sending.destroy();
    });
    // A server that hangs up after refusing can be quicker than its own answer.
    sending.on('error', (error) =>
      ['EPIPE', 'ECONNRESET'].includes(error.code) ? resolve({ taken }) : reject(error),
    );
    pipeline(Readable.from(body()), sending, () => {});
  });
}

async function growthDuring({ child }, work) {
  const memory = async () => (await pidusage(child.pid)).memory;
  const readings = [await memory()];
  const done = work().then(() => true);
  while (!(await Promise.race([done, setTimeout(20)]))) readings.push(await memory());
  return Math.max(...readings) - readings[0];
}

test('oversized input is refused early, by a server with little memory', async () => {
  vi.stubEnv('NODE_OPTIONS', `--max-old-space-size=${HEAP_CAP_MB}`);
  onTestFinished(() => vi.unstubAllEnvs());
  const server = await startBuiltServer('stand-in', '--empty');
  onTestFinished(() => server.stop('SIGKILL'));
  const { token, api } = await customerOn(server);
  const signedIn = { authorization: `Bearer ${token}` };
  const poster = new FormData();
  poster.append('file', new Blob([await picture(12_000, 12_000).png().toBuffer()]));

  const growth = await growthDuring(server, async () => {
    for (const [what, refusal, path, headers, opening] of ENDLESS) {
      const { status = refusal, taken } = await pour(
        server.url + path,
        { ...signedIn, ...headers },
        opening,
      );
      expect.soft(status, what).toBe(refusal);
      expect.soft(taken, what).toBeLessThan(MOST_TAKEN);
    }

    const statusOf = async (path, init) => (await fetch(server.url + path, init)).status;
    expect(await statusOf(`/places?q=${'a'.repeat(20_000)}`)).toBe(431);
    expect(await statusOf('/me', { headers: { cookie: 'a'.repeat(20_000) } })).toBe(431);
    expect(await statusOf('/uploads', { method: 'POST', headers: signedIn, body: poster })).toBe(
      413,
    );

    // Each of these is within the limit, and together they are not.
    const crowd = Array.from({ length: 60 }, () =>
      pour(`${server.url}/uploads`, { ...signedIn, ...FORM }, PHOTO, 9),
    );
    expect((await Promise.all(crowd)).filter(({ status }) => status >= 500)).toEqual([]);
  });

  console.log(`Oversized input grew the server by ${Math.round(growth / MB)} MB at most`);
  expect(growth).toBeLessThan(MOST_GROWTH);
  expect(await api.getMe()).toMatchObject({ name: 'Sample Person' });
});

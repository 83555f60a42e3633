import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { batched } from './batched';

const context = {};

test('whatever arrives while a batch is in flight goes together in the next', async () => {
  const batches = [];
  const double = batched(
    (_, items) =>
      new Promise((resolve) =>
        batches.push({ items, end: () => resolve(items.map((n) => n * 2)) }),
      ),
  );

  const answers = [double(context, 1)];
  await vi.waitUntil(() => batches[0]);
  answers.push(double(context, 2));
  await setImmediate();
  answers.push(double(context, 3));
  batches[0].end();
  (await vi.waitUntil(() => batches[1])).end();

  expect(await Promise.all(answers)).toEqual([2, 4, 6]);
  expect(batches.map(({ items }) => items)).toEqual([[1], [2, 3]]);
});

test('a bad item fails alone', async () => {
  const parse = batched(async (_, texts) => texts.map((text) => JSON.parse(text)));

  expect(await Promise.allSettled(['1', '{', '3'].map((text) => parse(context, text)))).toEqual([
    { status: 'fulfilled', value: 1 },
    { status: 'rejected', reason: expect.any(SyntaxError) },
    { status: 'fulfilled', value: 3 },
  ]);
});

test('the event loop turns between batches that never yield to it themselves', async () => {
  const echo = batched(async (_, items) => items);
  let turned = false;

  await echo(context, 1);
  void setImmediate().then(() => (turned = true));
  await echo(context, 2);

  expect(turned).toBe(true);
});

test('an outage fails a whole batch at one try', async () => {
  const outage = Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });
  const run = vi.fn().mockRejectedValue(outage);
  const load = batched(run);

  const outcomes = await Promise.allSettled([load(context, 1), load(context, 2)]);

  expect(outcomes.map(({ reason }) => reason)).toEqual([outage, outage]);
  expect(run).toHaveBeenCalledOnce();
});

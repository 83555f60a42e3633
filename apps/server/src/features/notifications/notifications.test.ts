import { SECOND } from '@dlt/domain/time';
import { eq, isNotNull } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../../../test/town';
import { pingFrom, waitingOn } from '../../../test/tracking';
import { notifications } from '../../db/schema/notifications';
import { transaction } from '../../runtime/context';
import { notify } from './notify';

const notice = (type, more = {}) => ({
  type,
  title: { en: 'Hello', es: 'Hola' },
  body: { en: 'News', es: 'Noticias' },
  ...more,
});

const tell = (town, { id }, ...notices) =>
  transaction(town.ctx, async (tx) => {
    for (const each of notices) await notify(tx, id, each);
  });

const inboxOf = (person) => (query) => person.api.listNotifications({ query });
const typesOn = ({ items }) => items.map(({ type }) => type);

test("a notice is in its reader's language, and silent if they muted its topic", async ({
  town,
}) => {
  const reader = await town.customer({ language: 'es', mutedTopics: ['family'] });
  await tell(town, reader, notice('a', { topic: 'family' }), notice('b', { topic: 'trips' }));

  expect((await inboxOf(reader)()).items).toMatchObject([
    { type: 'b', title: 'Hola', silent: false },
    { type: 'a', body: 'Noticias', silent: true },
  ]);
});

test('a transaction that fails writes and sends nothing', async ({ town }) => {
  const reader = await town.customer();
  const send = vi.spyOn(town.ctx.gateway, 'send');
  const failing = transaction(town.ctx, async (tx) => {
    await notify(tx, reader.id, notice('a'));
    throw new Error('Undone');
  });

  await expect(failing).rejects.toThrow('Undone');
  expect((await inboxOf(reader)()).items).toEqual([]);
  expect(send).not.toHaveBeenCalled();
});

test('the inbox pages back to its first notice, and counts up to 100 unread', async ({ town }) => {
  const reader = await town.customer();
  const types = Array.from({ length: 120 }, (_, index) => `${index}`);
  await tell(town, reader, ...types.map((type) => notice(type)));

  const pages = [await inboxOf(reader)()];
  while (pages.at(-1).cursor) pages.push(await inboxOf(reader)({ cursor: pages.at(-1).cursor }));

  expect(pages.flatMap(typesOn)).toEqual(types.toReversed());
  expect(pages.map(({ hasOlder }) => hasOlder)).toEqual([true, true, false]);
  expect(pages[0].unread).toBe(100);
});

test('only its reader can mark a notice as read, and a ping reports the rest', async ({ town }) => {
  const [reader, stranger] = [await town.customer(), await town.customer()];
  await tell(town, reader, notice('a'), notice('b'), notice('c'));
  const [first, second] = (await inboxOf(reader)()).items;

  await stranger.api.markRead({ body: { ids: [first.id] } });
  await reader.api.markRead({ body: { ids: [second.id] } });
  await reader.api.markRead({ body: { ids: [] } });
  expect(await pingFrom(town, reader, town.place(0, 0))).toMatchObject({ unread: 2 });

  await reader.api.markRead({ body: {} });
  expect(await inboxOf(reader)()).toMatchObject({ unread: 0 });
});

test('a poll on an empty inbox waits for the first notice', async ({ town }) => {
  const reader = await town.customer();
  const answer = await waitingOn(town, inboxOf(reader));
  await tell(town, reader, notice('a'));

  expect(typesOn(await answer())).toEqual(['a']);
});

test('a waiting poll gets a notice that commits after a later one', async ({ town }) => {
  const reader = await town.customer();
  const { db, gateway } = town.ctx;
  await tell(town, reader, notice('a'), notice('slow'), notice('c'));
  // One connection cannot hold a transaction open beside a poll, so the row is held back instead.
  const [slow] = await db.delete(notifications).where(eq(notifications.type, 'slow')).returning();

  const answer = await waitingOn(town, inboxOf(reader));
  await db.insert(notifications).values(slow);
  await gateway.send(reader.id, slow.type, slow.tripId, slow.title, slow.body);

  expect(typesOn(await answer())).toEqual(['c', 'slow', 'a']);
});

test('a failed send is retried three times, and then left in the inbox', async ({ town }) => {
  const reader = await town.customer();
  const send = vi.spyOn(town.ctx.gateway, 'send').mockRejectedValue(new Error('Down'));
  await tell(town, reader, notice('a'));
  await town.advance(3600 * SECOND);

  expect(send.mock.calls).toEqual(Array(4).fill([reader.id, 'a', null, 'Hello', 'News']));
  expect(await inboxOf(reader)()).toMatchObject({ unread: 1 });
});

test('a send that never ends, as in a crash, is retried until one succeeds', async ({ town }) => {
  const reader = await town.customer();
  const send = vi.spyOn(town.ctx.gateway, 'send').mockReturnValueOnce(new Promise(() => {}));
  await tell(town, reader, notice('a'));

  await town.advance(5 * SECOND);
  await expect
    .poll(() => town.ctx.db.$count(notifications, isNotNull(notifications.retryAt)))
    .toBe(0);
  await town.advance(3600 * SECOND);

  expect(send).toHaveBeenCalledTimes(2);
});

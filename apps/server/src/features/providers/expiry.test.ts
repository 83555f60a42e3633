import { expect } from 'vitest';
import { applicant, review } from '../../../test/applications';
import { test } from '../../../test/town';

async function verified(town, details) {
  const person = await applicant(town, details);
  await review(await town.operator(), person, 'verified');
  return person;
}

async function expiryNotices({ api }) {
  const { items } = await api.listNotifications();
  return items
    .filter(({ type }) => type.startsWith('document_'))
    .map(({ type, sentAt }) => [type, sentAt])
    .reverse();
}

test('reminders come 60, 30 and 7 days ahead, and then the lapse, once each', async ({ town }) => {
  const person = await verified(town, { insuranceExpires: '2027-06-30' });
  await town.advanceTo('2029-06-01T00:00:00Z');

  expect(await expiryNotices(person)).toEqual([
    ['document_expiring', '2027-04-30T23:00:00.000Z'],
    ['document_expiring', '2027-05-30T23:00:00.000Z'],
    ['document_expiring', '2027-06-22T23:00:00.000Z'],
    ['document_expired', '2027-06-30T23:00:00.000Z'],
  ]);
});

test("a document is good until midnight in the region's zone", async ({ town }) => {
  const { api } = await verified(town, { insuranceExpires: '2027-06-30' });
  const goOnline = () => api.changeTerms({ body: { online: true } });
  await town.advanceTo('2027-06-30T22:59:59Z');
  expect(await goOnline()).toMatchObject({ online: true });

  await town.advance(1000);
  expect(await api.getMyProvider()).toMatchObject({ online: false });
  await expect(goOnline()).rejects.toMatchObject({
    status: 409,
    message: 'The insurance expired on 30 Jun 2027. Renew it to go online.',
  });
});

test('a verified renewal ends a lapse, and the reminders follow the new date', async ({ town }) => {
  const person = await verified(town, { insuranceExpires: '2027-01-11' });
  await town.advanceTo('2027-01-20T12:00:00Z');
  await person.send({ insuranceExpires: '2028-01-31' });
  await review(await town.operator(), person, 'verified');
  expect(await person.api.changeTerms({ body: { online: true } })).toMatchObject({ online: true });

  await town.advanceTo('2027-12-05T00:00:00Z');
  expect((await expiryNotices(person)).slice(1)).toEqual([
    ['document_expiring', '2027-12-02T00:00:00.000Z'],
  ]);
});

test('a server that was down over two reminders sends one', async ({ town }) => {
  const person = await verified(town, { insuranceExpires: '2027-06-30' });
  town.ctx.clock.set(new Date('2027-06-10T12:00:00Z'));
  await town.advance(0);
  expect(await expiryNotices(person)).toEqual([['document_expiring', '2027-06-10T12:00:00.000Z']]);
});

test('an application whose document ran out in the queue cannot be verified', async ({ town }) => {
  const person = await applicant(town, { licenceExpires: '2027-01-12' });
  await town.advanceTo('2027-01-13T00:00:00Z');
  await expect(review(await town.operator(), person, 'verified')).rejects.toMatchObject({
    status: 422,
    code: 'document_expired',
  });
});

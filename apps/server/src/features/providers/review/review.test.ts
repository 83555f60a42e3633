import { HOUR } from '@dlt/domain/time';
import { expect } from 'vitest';
import { applicant, review } from '../../../../test/applications';
import { inboxOf, lessonAt, move, seenBy } from '../../../../test/jobs';
import { test } from '../../../../test/town';

const fileOn = (operator, { id }) => operator.api.getProviderFile({ params: { userId: id } });
const idsIn = ({ items }) => items.map(({ userId }) => userId);

test('a rejection gives its reason, and the mended version shows what changed', async ({
  town,
}) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await expect(review(operator, person, 'rejected', { reason: ' ' })).rejects.toMatchObject({
    status: 422,
    field: 'reason',
  });
  await review(operator, person, 'rejected', { reason: 'Wrong number' });
  expect(await person.api.getMyProvider()).toMatchObject({
    status: 'rejected',
    application: { reason: 'Wrong number' },
  });
  expect(await inboxOf(person)).toMatchObject([{ body: 'Wrong number', link: '/standing' }]);

  await person.send({ certificateNo: 'ADI 777' });
  expect(await fileOn(operator, person)).toMatchObject({
    status: 'pending',
    changes: [{ field: 'certificateNo', before: person.form.certificateNo }],
  });
});

test('a change to verified details is shown until it has been verified', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await review(operator, person, 'verified');
  await person.send({ licenceNo: 'OTHER' });
  await review(operator, person, 'rejected', { reason: 'Not your licence' });
  await person.send({ licenceNo: 'OTHER' });

  expect((await fileOn(operator, person)).changes).toEqual([
    { field: 'licenceNo', before: person.form.licenceNo },
  ]);
});

test('a decision applies to the version that the operator saw', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  const { version } = await fileOn(operator, person);
  expect(await person.send()).toMatchObject({ version });
  await person.send({ licenceNo: 'SWAPPED' });

  await expect(review(operator, person, 'verified', { version })).rejects.toMatchObject({
    status: 409,
    code: 'application_changed',
  });
  expect(await fileOn(operator, person)).toMatchObject({ status: 'pending' });
});

test('of two operators deciding at once, one decides', async ({ town }) => {
  const [first, second, person] = [
    await town.operator(),
    await town.operator(),
    await applicant(town),
  ];
  const results = await Promise.allSettled([
    review(first, person, 'verified', { version: 1 }),
    review(second, person, 'rejected', { version: 1, reason: 'Blurred' }),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_decided']);
  expect((await first.api.listDecisions()).items).toHaveLength(1);
});

test('nobody reviews themselves, and only operators review', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await expect(review(operator, operator, 'verified')).rejects.toMatchObject({
    status: 403,
    code: 'own_application',
  });
  await expect(review(await town.instructor(), person, 'verified')).rejects.toMatchObject({
    status: 403,
    code: 'wrong_role',
  });
});

test('the queue is oldest first: a correction keeps its place, and a rejection loses it', async ({
  town,
}) => {
  const operator = await town.operator();
  const [first, second, third] = [
    await applicant(town),
    await applicant(town),
    await applicant(town),
  ];
  await review(operator, first, 'rejected', { reason: 'Blurred' });
  await first.send();
  await second.send({ licenceNo: 'CORRECTED' });

  const page = await operator.api.listApplications({ query: { limit: 2 } });
  expect(idsIn(page)).toEqual([second.id, third.id]);
  expect(await operator.api.listApplications({ query: { cursor: page.cursor } })).toMatchObject({
    items: [{ userId: first.id, purpose: 'mended' }],
    cursor: null,
  });
});

test('numbers and plates that a verified provider holds are flagged, however they are typed', async ({
  town,
}) => {
  const operator = await town.operator();
  const holder = await applicant(town, {
    licenceNo: 'MORGA 753116',
    certificateNo: 'adi-9',
    vehicle: { plate: 'CY19 ÑXB' },
  });
  const copier = await applicant(town, {
    licenceNo: 'morga753116',
    certificateNo: 'ADI 9',
    vehicle: { plate: 'cy\u00a019ñxb' },
  });
  expect((await fileOn(operator, copier)).duplicates).toEqual([]);

  expect((await review(operator, holder, 'verified')).duplicates).toEqual([]);
  expect((await fileOn(operator, copier)).duplicates).toEqual(
    ['licenceNo', 'certificateNo', 'plate'].map((field) => ({
      field,
      userId: holder.id,
      name: holder.name,
    })),
  );
});

test('providers are listed by expiry, and found by name or plate', async ({ town }) => {
  const { api } = await town.operator();
  const later = await town.driver({ insuranceExpires: '2027-03-13', name: 'Zoë 100%' });
  const soon = await town.driver({
    insuranceExpires: '2027-03-12',
    vehicle: { plate: 'CY19 KXB' },
  });
  const lapsed = await town.instructor({ certificateExpires: '2027-01-01' });
  const list = (query) => api.listProviders({ query });

  expect(idsIn(await list({ show: 'expiring' }))).toEqual([lapsed.id, soon.id]);
  expect(idsIn(await list({ cursor: (await list({ limit: 2 })).cursor }))).toEqual([later.id]);
  expect(idsIn(await list({ q: '19kx' }))).toEqual([soon.id]);
  expect(idsIn(await list({ q: 'zoe 1' }))).toEqual([later.id]);
  expect(idsIn(await list({ q: '%' }))).toEqual([later.id]);
  await expect(list({ cursor: '2027-02-30.x' })).rejects.toMatchObject({ status: 400 });
});

test('the log says who, when and why, and forgets those who delete their account', async ({
  town,
}) => {
  const [operator, auditor, person] = [
    await town.operator(),
    await town.operator(),
    await applicant(town),
  ];
  const reason = `${person.name} is not the name on the licence`;
  await town.advance(HOUR);
  await review(operator, person, 'rejected', { reason });
  const entry = { decision: 'rejected', decidedAt: '2027-01-11T07:00:00.000Z', version: 1 };
  expect(
    (await auditor.api.listDecisions({ query: { providerId: person.id } })).items,
  ).toMatchObject([{ ...entry, operatorName: operator.name, providerName: person.name, reason }]);

  await person.api.deleteMe();
  await operator.api.deleteMe();
  expect((await auditor.api.listDecisions()).items).toMatchObject([
    {
      ...entry,
      operatorId: null,
      operatorName: null,
      providerId: null,
      providerName: null,
      reason: null,
    },
  ]);
});

test('a withdrawal cancels future lessons with notice, and lets the one under way finish', async ({
  town,
}) => {
  const { instructor, lesson: current } = await lessonAt(town, 'arrived');
  const { learner, lesson: future } = await lessonAt(town, 'confirmed', { instructor, inHours: 8 });
  await instructor.api.changeTerms({ body: { online: true } });

  expect(
    await review(await town.operator(), instructor, 'withdrawn', { reason: 'Struck off' }),
  ).toMatchObject({ status: 'rejected', online: false, application: { status: 'withdrawn' } });
  expect(await seenBy(learner, future)).toMatchObject({
    status: 'cancelled',
    endCause: 'verification_withdrawn',
    provider: { certifiedUntil: null },
  });
  const [notice] = await inboxOf(learner);
  expect(notice).toMatchObject({
    tripId: future.id,
    body: expect.not.stringContaining('Struck off'),
  });

  await move(instructor, current, 'in_progress');
  expect(await move(instructor, current, 'completed')).toMatchObject({ status: 'completed' });
});

test('verifying an earlier expiry cancels only the lessons that it leaves uncovered', async ({
  town,
}) => {
  const [operator, instructor] = [await town.operator(), await applicant(town)];
  await review(operator, instructor, 'verified');
  const tuesday = await lessonAt(town, 'confirmed', { instructor, inHours: 40 });
  const wednesday = await lessonAt(town, 'confirmed', { instructor, inHours: 50 });
  await instructor.send({ insuranceExpires: '2027-01-12' });
  await review(operator, instructor, 'verified');

  expect(await seenBy(instructor, tuesday.lesson)).toMatchObject({ status: 'confirmed' });
  expect(await seenBy(instructor, wednesday.lesson)).toMatchObject({ status: 'cancelled' });
});

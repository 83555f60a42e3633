import { expect } from 'vitest';
import { applicant, review, uploadPhoto } from '../../../test/applications';
import { test } from '../../../test/town';

test('an applicant waits, and can go online only once verified', async ({ town }) => {
  const person = await applicant(town, { kind: 'driver' });
  const goOnline = () => person.api.changeTerms({ body: { online: true } });
  expect(person.profile).toMatchObject({
    status: 'pending',
    version: 1,
    validThrough: null,
    certificateNo: null,
    hourlyPrice: null,
  });
  await expect(goOnline()).rejects.toMatchObject({ status: 403, code: 'not_verified' });

  await review(await town.operator(), person, 'verified');
  expect(await goOnline()).toMatchObject({
    status: 'verified',
    online: true,
    validThrough: '2027-06-30',
    application: null,
  });
});

test('operators are told each time that an application joins the queue', async ({ town }) => {
  const [operator, colleague] = [await town.operator(), await town.operator()];
  const inboxOf = async ({ api }) => (await api.listNotifications()).items;
  const person = await applicant(town);
  await person.send({ licenceNo: 'CORRECTED' });
  expect(await inboxOf(colleague)).toMatchObject([
    {
      type: 'provider_applied',
      body: expect.stringContaining(person.name),
      link: `/operator/providers/${person.id}`,
    },
  ]);

  await review(operator, person, 'rejected', { reason: 'Blurred' });
  await person.send();
  await review(operator, person, 'verified');
  await person.send({ hourlyPrice: 45 });
  expect(await inboxOf(operator)).toHaveLength(2);
  await person.send({ insuranceExpires: '2028-06-30' });
  expect(await inboxOf(operator)).toHaveLength(3);

  await person.api.deleteMe();
  expect(await inboxOf(operator)).toEqual([]);
});

test('someone who never applied has no provider profile', async ({ town }) => {
  await expect((await town.customer()).api.getMyProvider()).rejects.toMatchObject({ status: 404 });
});

test('each fault is refused with its field, and changes nothing', async ({ town }) => {
  const { send, form, api, profile } = await applicant(town);
  const foreign = await uploadPhoto(town, await town.customer());
  const faults = {
    certificateNo: { certificateNo: undefined },
    licenceExpires: { licenceExpires: '2027-01-10' },
    hourlyPrice: { hourlyPrice: 0.001 },
    'vehicle.customType': { vehicle: { ...form.vehicle, carClass: 'custom' } },
    'photos.licence': { photos: { ...form.photos, licence: foreign } },
  };
  for (const [field, fault] of Object.entries(faults)) {
    await expect(send(fault)).rejects.toMatchObject({ field });
  }
  expect(await api.getMyProvider()).toEqual(profile);
});

test('a renewal waits for review while the verified details stay in force', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await review(operator, person, 'verified');
  const renewal = {
    insuranceExpires: '2028-06-30',
    vehicle: { ...person.form.vehicle, plate: 'NEW 1' },
  };
  const inForce = { status: 'verified', validThrough: '2027-06-30', vehicle: person.form.vehicle };

  expect(await person.send(renewal)).toMatchObject({
    ...inForce,
    application: { status: 'pending', credentials: renewal },
  });
  expect(await review(operator, person, 'rejected', { reason: 'Blurred' })).toMatchObject({
    ...inForce,
    application: { status: 'rejected', reason: 'Blurred' },
  });
  await person.send(renewal);
  expect(await review(operator, person, 'verified')).toMatchObject({
    ...renewal,
    validThrough: '2028-06-30',
  });
});

test('sending the verified details back takes a change out of the queue', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await review(operator, person, 'verified');
  await person.send({ licenceNo: 'A SLIP' });

  expect(await person.send({ hourlyPrice: 45 })).toMatchObject({
    hourlyPrice: 45,
    application: null,
  });
  expect((await operator.api.listApplications()).items).toEqual([]);
});

test('a new name reaches customers only through a review', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  await review(operator, person, 'verified');
  await person.api.putMe({ body: { name: 'Someone Else', phone: person.phone } });

  expect(await person.send()).toMatchObject({ name: person.name });
  expect(await review(operator, person, 'verified')).toMatchObject({ name: 'Someone Else' });
});

test('the role can change until it has been verified, and not after', async ({ town }) => {
  const [operator, person] = [await town.operator(), await applicant(town)];
  expect(await person.send({ kind: 'driver' })).toMatchObject({ kind: 'driver', version: 2 });
  await review(operator, person, 'verified');
  await review(operator, person, 'withdrawn', { reason: 'Left the firm' });

  await expect(person.send()).rejects.toMatchObject({ status: 409, code: 'one_provider_role' });
});

test("an instructor's terms change one at a time, and a driver has none", async ({ town }) => {
  const { api } = await town.instructor();
  await api.changeTerms({ body: { peakHourlyPrice: 44.5, breakMin: 10 } });
  expect(await api.changeTerms({ body: {} })).toMatchObject({
    hourlyPrice: 40,
    peakHourlyPrice: 44.5,
    breakMin: 10,
  });

  await expect(
    (await town.driver()).api.changeTerms({ body: { hourlyPrice: 30 } }),
  ).rejects.toMatchObject({ status: 403 });
});

import { expect } from 'vitest';
import { signIn } from '../../../test/accounts';
import { applicant, review } from '../../../test/applications';
import { invite } from '../../../test/family';
import { rideAt } from '../../../test/jobs';
import { test } from '../../../test/town';

test('a first sign-in has no profile, and the one it makes speaks its language', async ({
  town,
}) => {
  const { api } = await signIn(town, 'new', { 'accept-language': 'fr-FR,es-MX;q=0.9,en;q=0.8' });
  await expect(api.getMe()).rejects.toMatchObject({ status: 404 });

  await api.putMe({ body: { name: ' Inés ', phone: '(07700) 900-123' } });
  expect(await api.getMe()).toMatchObject({ authId: 'new', name: 'Inés', roles: ['customer'] });
  expect(await api.getPreferences()).toEqual({
    language: 'es',
    mutedTopics: [],
    pickupCode: false,
  });
});

test('a change of profile or of one preference leaves the rest alone', async ({ town }) => {
  const { api } = await town.customer({ language: 'es' });
  await api.changePreferences({ body: { mutedTopics: ['family'] } });
  await api.changePreferences({ body: { pickupCode: true } });
  await api.putMe({ body: { name: 'Renamed', phone: '1234567' } });

  expect(await api.changePreferences({ body: {} })).toEqual({
    language: 'es',
    mutedTopics: ['family'],
    pickupCode: true,
  });
});

test.for(['123456', '1234567890123456', 'call me', ''])(
  '%j is no phone number',
  async (phone, { town }) => {
    const { api } = await town.customer();
    await expect(api.putMe({ body: { name: 'Sam', phone } })).rejects.toMatchObject({
      status: 400,
      field: 'phone',
    });
  },
);

test('a provider role shows only while it is verified', async ({ town }) => {
  const [person, operator] = [await applicant(town), await town.operator()];
  const unverified = { roles: ['customer'], providerKind: 'instructor', photoUrl: null };
  expect(await person.api.getMe()).toMatchObject(unverified);

  await review(operator, person, 'verified');
  expect(await person.api.getMe()).toMatchObject({
    roles: ['customer', 'instructor'],
    photoUrl: `/uploads/${person.form.photos.portrait}`,
  });

  await review(operator, person, 'withdrawn', { reason: 'Complaint upheld' });
  expect(await person.api.getMe()).toMatchObject(unverified);
});

test("the download holds a person's records and photos", async ({ town }) => {
  const person = await applicant(town);
  await person.api.addPickup({ body: { label: 'Home', place: town.place(0, 0) } });

  const data = await person.api.exportMyData();
  expect(data).toMatchObject({
    profile: { name: person.name, phone: person.phone },
    savedPickups: [{ label: 'Home' }],
    providerProfiles: [{ licenceNo: person.form.licenceNo }],
    vehicles: [{ plate: person.form.vehicle.plate }],
  });
  expect(data.photos).toHaveLength(5);
  expect(data.photos[0].jpeg).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test("the download gives away no secret and nothing of someone else's", async ({ town }) => {
  const { rider, driver, ride } = await rideAt(town, 'arrived', { pickupCode: true });
  await invite(rider, driver.phone);

  const { trips, familyLinks, sessions } = await driver.api.exportMyData();
  expect(trips).toMatchObject([{ id: ride.id, pickupCheck: 'required' }]);
  expect(trips[0]).not.toHaveProperty('pickupCode');
  expect(familyLinks).toMatchObject([{ ownerId: null, ownerName: null }]);
  expect(familyLinks[0]).not.toHaveProperty('code');
  expect(sessions).toEqual([{ accountId: driver.id, createdAt: town.now().toISOString() }]);
});

import { expect } from 'vitest';
import { test } from '../../../test/town';

test('a new default takes over from the old one and is listed first', async ({ town }) => {
  const { api } = await town.customer();
  await api.addPickup({ body: { label: 'Home', place: town.place(0, 0), isDefault: true } });
  await api.addPickup({
    body: { label: 'School', place: town.place(1, 0), note: 'Side gate', isDefault: true },
  });

  expect((await api.listPickups()).items).toMatchObject([
    { label: 'School', note: 'Side gate', isDefault: true },
    { label: 'Home', note: null, isDefault: false },
  ]);
});

test("someone else's pickup can be neither changed nor removed", async ({ town }) => {
  const [owner, stranger] = [await town.customer(), await town.customer()];
  const body = { label: 'Home', place: town.place(0, 0) };
  const { id } = await owner.api.addPickup({ body });

  await expect(stranger.api.replacePickup({ params: { id }, body })).rejects.toMatchObject({
    status: 404,
  });
  await expect(stranger.api.removePickup({ params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  await owner.api.removePickup({ params: { id } });
  expect((await owner.api.listPickups()).items).toEqual([]);
});

test('a place outside the region is refused', async ({ town }) => {
  const { api } = await town.customer();
  await expect(
    api.addPickup({ body: { label: 'Far', place: town.place(80, 0) } }),
  ).rejects.toMatchObject({ status: 422, code: 'outside_region' });
});

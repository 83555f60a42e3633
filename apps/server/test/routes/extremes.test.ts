import { expect } from 'vitest';
import { test } from '../town';

test('a value that could not be sent back is not taken in', async ({ town }) => {
  const { api } = await town.instructor();
  const place = town.place(0, 0);
  const growsWhenNormalised = '\u0958'.repeat(200);
  const requests = {
    at: () => api.ping({ body: { ...place, at: '1970-01-01T00:00:00+01:00' } }),
    'place.label': () =>
      api.addPickup({ body: { label: 'Home', place: { ...place, label: growsWhenNormalised } } }),
    hourlyPrice: () => api.changeTerms({ body: { hourlyPrice: 100_000_000 } }),
  };

  for (const [field, send] of Object.entries(requests)) {
    await expect(send()).rejects.toMatchObject({ status: 400, field });
  }
});

test.for([
  ['1970-01-01', '1969-12-29'],
  ['2199-12-31', '2199-12-30'],
])('the week of %s reaches past the years that can be typed', async ([date, monday], { town }) => {
  const { api } = await town.instructor();

  expect(await api.getDiary({ query: { date } })).toMatchObject({ monday });
  expect(await api.getCashWeek({ query: { week: date } })).toMatchObject({ monday });
});

import { expect } from 'vitest';
import { test } from '../../test/town';

test('a repeated Idempotency-Key has one effect and the same answer', async ({ town }) => {
  const customer = await town.customer();
  const retrying = customer.withHeaders({ 'idempotency-key': 'once' });
  const body = { label: 'Home', place: town.place(0, 0) };

  const [first, second] = await Promise.all([
    retrying.addPickup({ body }),
    retrying.addPickup({ body }),
  ]);

  expect(second).toEqual(first);
  expect((await customer.api.listPickups()).items).toEqual([first]);
  await expect(retrying.addPickup({ body: { ...body, label: 'Other' } })).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test("malformed input is named, in the caller's language", async ({ town }) => {
  const api = (await town.customer()).withHeaders({ 'accept-language': 'es-MX,en;q=0.5' });
  await expect(
    api.addPickup({ body: { label: 'Casa', place: { ...town.place(0, 0), lat: 91 } } }),
  ).rejects.toMatchObject({
    status: 400,
    field: 'place.lat',
    message: 'place.lat: Debe ser como máximo 90.',
  });
  await expect(
    api.addPickup({ body: { label: 'a\0b', place: town.place(0, 0) } }),
  ).rejects.toMatchObject({
    message: 'label: Contiene un carácter que no se puede guardar.',
  });
});

test('a request without a token is refused, and still carries the clock', async ({ town }) => {
  const reply = await town.app.inject('/me/pickups');
  expect(reply.statusCode).toBe(401);
  expect(reply.headers['x-server-time']).toBe(town.now().toISOString());
});

test('OpenAPI describes the contract', async ({ town }) => {
  const { paths } = (await town.app.inject('/openapi.json')).json();
  expect(
    paths['/me/pickups'].post.responses['201'].content['application/json'].schema.required,
  ).toContain('place');
});

import { requestFor } from '@dlt/domain/contract/client';
import { set } from 'es-toolkit/compat';
import { z } from 'zod';
import { HEADERS, poisonsFor, Raw, URL_ENDINGS, WRONG_TYPES } from './poisons';

const MARK = 'the-poison-goes-here';

function* fieldsIn(schema, path) {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && [{ ...schema, type: schema.type[0] }]);
  if (choices) return yield* fieldsIn(choices[0], path);
  yield { path, schema };
  if (schema.items) yield* fieldsIn(schema.items, [...path, 0]);
  for (const [key, inner] of Object.entries(schema.properties ?? {}))
    yield* fieldsIn(inner, [...path, key]);
}

/** Every input that the contract gives an endpoint, whether or not its example uses it. */
export const fieldsOf = (endpoint) =>
  ['params', 'query', 'body']
    .filter((part) => endpoint[part])
    .flatMap((part) => [...fieldsIn(z.toJSONSchema(endpoint[part], { io: 'input' }), [part])])
    .filter(({ path }) => path.length > 1 || path[0] === 'body');

const asJson = (value) => (value instanceof Raw ? value.text : JSON.stringify(value));
const asUrlPart = (value) =>
  // A lone surrogate has no UTF-8, so it goes as the bytes that a careless encoder would make.
  encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : asJson(value)).replaceAll(
    '%EF%BF%BD',
    '%ED%A0%80',
  );

/** An example with one field poisoned. */
export async function withBadField(dice, example, field, realIds) {
  const poison = dice.pick(dice.chance(0.8) ? dice.pick(poisonsFor(field, realIds)) : WRONG_TYPES);
  const input = set(await example.input(), field.path, poison === undefined ? undefined : MARK);
  const { method, url, body } = requestFor(example.name, input);
  return {
    fault: `${field.path.join('.')} = ${asJson(poison)?.slice(0, 60)}`,
    method,
    url: url.replace(MARK, () => asUrlPart(poison)),
    text: JSON.stringify(body)?.replace(`"${MARK}"`, () => asJson(poison)),
  };
}

async function damaged(dice, body) {
  const whole = body instanceof FormData ? new Response(body) : Response.json(body ?? {});
  const bytes = Buffer.from(await whole.arrayBuffer());
  const at = Math.floor(dice.between(0, bytes.length));
  const headers = { 'content-type': whole.headers.get('content-type') };
  if (dice.chance(0.5)) return { fault: `cut at byte ${at}`, headers, text: bytes.subarray(0, at) };
  bytes[at] = dice.pick([0x00, 0x22, 0x80, 0xff]);
  return { fault: `byte ${at} = ${bytes[at]}`, headers, text: bytes };
}

/** An example whose fields are sound, with a bad header, address or body around them. */
export async function withBadEnvelope(dice, example) {
  const request = await example.request();
  if (request.method !== 'GET' && dice.chance(0.4))
    return { ...request, ...(await damaged(dice, request.body)) };
  if (dice.chance(0.3)) {
    const ending = dice.pick(URL_ENDINGS);
    return { ...request, fault: `ending in ${ending}`, url: request.url + ending };
  }
  const name = dice.pick(['content-type', ...Object.keys(HEADERS)]);
  const value = dice.pick(HEADERS[name]);
  return { ...request, fault: `${name}: ${value.slice(0, 60)}`, headers: { [name]: value } };
}

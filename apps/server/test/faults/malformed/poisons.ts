/** JSON text that no JavaScript value would serialise to. */
export class Raw {
  constructor(text) {
    this.text = text;
  }
}

const NO_ID = '00000000-0000-0000-0000-000000000000';

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\uffff', '\u202e', '\u200b', '\u0301', '\u0085',
  'a\r\nb', '\u2028', '🚕', 'ﷺ', 'İß', '٣', '%', '%zz', '\\', '\\u0000', "O'Neil", '"', '{a,b}', '$1', '(',
  '[*', '-', '.', '=1+1', 'null', 'constructor', '__proto__', '9'.repeat(25),
];
// prettier-ignore
const NUMBERS = [
  0, -1, 0.5, 0.004, 1 / 3, 1e-7, 1e-46, 1e-200, Number.MIN_VALUE, 2 ** 15, 2 ** 31, -(2 ** 31) - 1,
  2 ** 53, 1e12, 1e21, 1e39, Number.MAX_VALUE, -Number.MAX_VALUE,
  ...['-0', '1e999', '-1e999', '1e-999', '9'.repeat(400), 'NaN', '0x10'].map((text) => new Raw(text)),
];
// prettier-ignore
const DATES = [
  '0000-01-01', '0001-01-01', '1969-12-31', '1970-01-01', '2199-12-31', '2200-01-01', '9999-12-31',
  '+275760-09-13', '2027-02-29', '2027-04-31', '2027-13-01', '2027-00-00', '2027-1-2',
  '2027-01-11', '2027-01-12', '2027-03-28', '2027-10-31', '2028-01-12', '2038-01-19',
];
// prettier-ignore
const TIMES = [
  '00:00:00Z', '01:30:00Z', '23:59:59.999Z', '00:00:00+23:59', '23:45:00-23:45', '18:00:00.000000001Z',
  '24:00:00Z', '23:59:60Z', '12:00:00+99:00', '12:00',
];
const INSTANTS = DATES.flatMap((date) => TIMES.map((time) => `${date}T${time}`));
// prettier-ignore
const CURSORS = [
  '0', '-1', '99999', '9'.repeat(15), '9'.repeat(200), '1e9', '.', '0.0.0.0', `${'9'.repeat(15)}.1.1.1`,
  ...['0', '9'.repeat(13), '9'.repeat(20), '2027-02-30', '2199-12-31'].map((head) => `${head}.${NO_ID}`),
];

const nested = (open, close, depth) => new Raw(`${open.repeat(depth)}1${close.repeat(depth)}`);

// prettier-ignore
export const WRONG_TYPES = [
  undefined, null, true, 7, '7', 'text', [], [null], ['a', 'b'], {}, { length: 1e9 }, { toString: 1 },
  nested('[', ']', 15_000), nested('{"a":', '}', 5000), new Raw('{"__proto__":{"lat":1}}'),
];

function aroundBounds({ minimum, exclusiveMinimum, maximum }) {
  return [minimum, exclusiveMinimum, maximum]
    .filter((bound) => bound !== undefined)
    .flatMap((bound) => [bound, bound, bound - 1, bound + 1, bound - 1e-9, bound + 1e-9]);
}

// The last of these grows threefold when it is normalised.
const aroundLength = ({ maxLength = 1000 }) =>
  ['a', '1 ', '🚕', '\ufb2c'].flatMap((unit) =>
    [0, 1].map((over) => unit.repeat(maxLength / unit.length + over)),
  );

/** Lists of awkward values of a field's own type, which stand the best chance of getting past validation. */
export function poisonsFor({ path, schema }, realIds) {
  if (['cursor', 'after'].includes(path.at(-1))) return [CURSORS];
  if (schema.enum) return [schema.enum];
  if (schema.format === 'uuid') return [realIds, [NO_ID, `${NO_ID}0`, ...TEXTS]];
  if (schema.format === 'date') return [DATES];
  if (schema.format === 'date-time') return [INSTANTS];
  if (schema.type === 'string') return [TEXTS, TEXTS, aroundLength(schema)];
  if (schema.type === 'boolean') return [[true, false]];
  if (schema.type !== 'number' && schema.type !== 'integer') return [WRONG_TYPES];
  return [NUMBERS, aroundBounds(schema)].filter((values) => values.length > 0);
}

// prettier-ignore
export const HEADERS = {
  'content-type': [
    '', ';', 'text/plain', 'application/xml', 'application/x-www-form-urlencoded', 'image/jpeg',
    'application/json', 'application/json; charset=utf-16', 'multipart/form-data',
    'multipart/form-data; boundary=x',
  ],
  'content-encoding': ['gzip'],
  'accept-language': ['', '*', ';q=', 'constructor', 'é', 'es,'.repeat(2000)],
  'idempotency-key': ['', 'ÿ', '%', 'k'.repeat(200), 'k'.repeat(201)],
  authorization: ['', 'Bearer', 'Bearer ÿ', 'Basic YTpi', `Bearer ${'t'.repeat(8000)}`],
};

export const URL_ENDINGS = [
  '%',
  '%00',
  '%ED%A0%80',
  '%C0%80',
  '/',
  '?&=&',
  '?__proto__=1',
  '?limit=1&limit=2',
  '?lat[]=1',
];

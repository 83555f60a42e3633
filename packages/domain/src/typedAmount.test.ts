import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatsFor } from './formats';
import { typedAmount } from './typedAmount';

const problemWith = (typed, currency = 'GBP') =>
  typedAmount(currency).safeParse(typed).error.issues[0].params.en;

test.for([
  ['12,50', 'GBP', 12.5],
  ['12.5', 'GBP', 12.5],
  [' £12.50 ', 'GBP', 12.5],
  ['12,50 €', 'EUR', 12.5],
  ['gbp 12', 'GBP', 12],
  ['12.', 'GBP', 12],
  [',5', 'GBP', 0.5],
  ['１２．５', 'GBP', 12.5],
  ['1,250.50', 'GBP', 1250.5],
  ['1.250,50', 'EUR', 1250.5],
  ['1 250', 'EUR', 1250],
  ['¥1,250', 'JPY', 1250],
  ['1.250', 'KWD', 1.25],
])('%s in %s is %d', ([typed, currency, amount]) => {
  expect(typedAmount(currency).parse(typed)).toBe(amount);
});

test.for(['1,250', '12.500'])('%s is ambiguous', (typed) => {
  expect(problemWith(typed)).toContain('can be read in two ways');
});

test.for(['twelve', '-5', '1e3', '12 50', '1,2,3', '12.50.1', '.', '50p'])(
  '%s is not an amount',
  (typed) => {
    expect(problemWith(typed)).toBe('Enter an amount, such as 12.50.');
  },
);

test('an amount finer than the smallest coin is refused, never rounded', () => {
  expect(problemWith('0.125')).toBe('Use at most 2 decimals.');
  expect(problemWith('12.5', 'JPY')).toBe('Enter a whole number.');
});

test('an amount reads back however its locale writes it', () => {
  const writers = ['en-GB', 'es-ES', 'fr-FR', 'de-DE'].map(
    (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format,
  );
  const spain = { timeZone: 'Europe/Madrid', currency: 'EUR', country: 'ES' };
  const ours = ['en', 'es'].map((language) => formatsFor(language, spain).figure);
  const writer = fc.constantFrom(...writers, ...ours);
  fc.assert(
    fc.property(fc.nat(999_999_999), writer, (cents, write) => {
      expect(typedAmount('EUR').parse(write(cents / 100))).toBe(cents / 100);
    }),
  );
});

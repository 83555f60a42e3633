import { z } from 'zod';
import { problem } from './contract/problems';
import { amount } from './contract/values';
import type { Localized } from './language';
import { decimalsOf } from './money';

type Reading = { amount: number } | { problem: Localized };

const CURRENCY_SIGN = '[$£¥\\u20a0-\\u20c0]';

/** 1250, 12.5, 12,50 or .5 */
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** 1 250, 1,250.50 or 1.250,50 */
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const unreadable = (decimals: number): Localized => {
  const example = (12.5).toFixed(decimals);
  return {
    en: `Enter an amount, such as ${example}.`,
    es: `Escribe un importe, como ${example.replace('.', ',')}.`,
  };
};

const ambiguous = (typed: string): Localized => {
  const digits = typed.replace(/\D/, '');
  return {
    en: `${typed} can be read in two ways. If you mean ${digits}, type it without the separator.`,
    es: `${typed} se puede leer de dos formas. Si quieres decir ${digits}, escríbelo sin separador.`,
  };
};

const tooPrecise = (decimals: number): Localized =>
  decimals === 0
    ? problem('wholeNumber').params
    : { en: `Use at most ${decimals} decimals.`, es: `Usa como máximo ${decimals} decimales.` };

function withoutCurrency(typed: string, currency: string): string {
  const mark = `(?:${CURRENCY_SIGN}|${currency})`;
  return typed
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${mark} *| *${mark}$`, 'i'), '');
}

function readAmount(typed: string, currency: string): Reading {
  const decimals = decimalsOf(currency);
  const figure = withoutCurrency(typed, currency);
  if (figure === '') return { problem: problem('required').params };

  const [plain, grouped] = [PLAIN.exec(figure), GROUPED.exec(figure)];
  // 1,250 fits both. Only a currency with no decimals, or with three, settles which is meant.
  if (plain && grouped && decimals !== 0 && decimals !== 3) return { problem: ambiguous(figure) };
  const [whole = '', fraction = ''] =
    grouped && !(plain && decimals === 3)
      ? [grouped[1]?.replace(/\D/g, ''), grouped[3]]
      : [plain?.[1], plain?.[2]];

  if (whole + fraction === '') return { problem: unreadable(decimals) };
  if (/[1-9]/.test(fraction.slice(decimals))) return { problem: tooPrecise(decimals) };
  return { amount: Number(`${whole}.${fraction}`) };
}

/** A form field that takes an amount as people type it: `12,50`, `12.5` or `£12.50`. */
export function typedAmount(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .max(30)
    .transform((typed, context) => {
      const reading = readAmount(typed, currency);
      if ('amount' in reading) return reading.amount;
      context.issues.push({ code: 'custom', input: typed, ...problem(reading.problem) });
      return z.NEVER;
    })
    .pipe(amount);
}

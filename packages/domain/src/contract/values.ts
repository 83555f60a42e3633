import { z } from 'zod';
import { problem } from './problems';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

// Years outside these are typing slips, and year 0 is more than a database takes.
const isPlausibleYear = (iso: string): boolean => iso >= '1970' && iso < '2200';

/** An ISO string in JSON, and a Date inside the server. */
export const instant = z.codec(
  z
    .string()
    // ISO 8601 lets a time stop at its minutes.
    .overwrite((iso) => iso.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
    .check(z.iso.datetime({ offset: true, abort: true }))
    // In UTC, as it will be sent back.
    .refine((iso) => isPlausibleYear(new Date(iso).toISOString()), problem('year')),
  z.date(),
  { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
);

export const localDate = z.iso.date().refine(isPlausibleYear, problem('year'));

export const MAX_AMOUNT = 100_000_000;

/** Whole currency units, such as 12.5. */
export const amount = z.number().min(0).max(MAX_AMOUNT);

const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Text as someone typed it: trimmed, in one Unicode form, and safe to store. */
export const typedText = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .normalize('NFC')
    // That makes some Hebrew and Indic letters longer.
    .max(maxLength)
    .refine((text) => !UNPRINTABLE.test(text), problem('unprintable'));

export const requiredText = (maxLength: number): z.ZodString => typedText(maxLength).min(1);

export const note = typedText(500);

const PHONE_DIGITS = { min: 7, max: 15 };
const notAPhoneNumber = problem({
  en: `Enter a phone number with ${PHONE_DIGITS.min} to ${PHONE_DIGITS.max} digits.`,
  es: `Escribe un teléfono de ${PHONE_DIGITS.min} a ${PHONE_DIGITS.max} dígitos.`,
});

export const phoneNumber = typedText(40)
  // Contact apps wrap a copied number in invisible direction marks.
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim(),
  )
  .refine((typed) => {
    const digits = typed.replace(/\D/g, '').length;
    return (
      /^\(?\+?[\d\s().\p{Pd}/]+$/u.test(typed) &&
      digits >= PHONE_DIGITS.min &&
      digits <= PHONE_DIGITS.max
    );
  }, notAPhoneNumber);

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const queryNumber = z.coerce.number<number>();

export const queryPoint = z.object({
  lat: queryNumber.min(-90).max(90),
  lon: queryNumber.min(-180).max(180),
});

export const place = point.extend({ label: typedText(200), address: typedText(300) });
export type Place = z.output<typeof place>;

const cursor = z
  .string()
  .max(200)
  .regex(/^[\w.:~-]*$/);

/** `cursor` is the one that the page before answered with. */
export const paging = z.object({
  cursor: cursor.optional(),
  limit: queryNumber.int().min(1).max(200).default(50),
});
export type Paging = z.output<typeof paging>;

export const MAX_WAIT_SECONDS = 25;

/** With both, a poll waits until there is something newer than `after`. */
export const waiting = z.object({
  after: cursor.optional(),
  wait: queryNumber.min(0).max(MAX_WAIT_SECONDS).default(0),
});
export type Waiting = z.output<typeof waiting>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  cursor: string | null;
}

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; cursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), cursor: z.string().nullable() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** The input at fault, as a dotted path, so that a form can show the message beside it. */
  field: z.string().optional(),
  /** With `price_changed`, the price now. */
  priceCash: amount.optional(),
});
export type ErrorReply = z.output<typeof errorReply>;

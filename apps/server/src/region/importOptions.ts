import { resolve } from 'node:path';
import { attempt } from 'es-toolkit';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { RegionError } from './regionError';

/** The zone's proper spelling. A bare offset is no zone: it would miss the clock changes. */
function zoneNamed(timeZone: string): string | undefined {
  const [, known] = attempt(
    () => new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  );
  // Intl also takes "BST", and means Bangladesh by it.
  return known && /^utc$|\//i.test(timeZone) ? known : undefined;
}

const code = z.string().trim().toUpperCase();

const importOptions = z
  .object({
    /** The .osm.pbf extract. */
    file: z.string(),
    out: z.string().min(1, 'Say which file the region goes in.'),
    name: z
      .string()
      .trim()
      .min(1, 'The region needs a name.')
      .max(80, "The region's name can have 80 characters at most."),
    timeZone: z
      .string()
      .trim()
      .refine(zoneNamed, {
        error: ({ input }) => `"${input}" is not a time zone. Use a name such as Europe/London.`,
      })
      .overwrite((typed) => zoneNamed(typed) ?? typed),
    currency: code.refine((typed) => Intl.supportedValuesOf('currency').includes(typed), {
      error: ({ input }) => `"${input}" is not a currency. Use a three-letter code such as GBP.`,
    }),
    country: code.refine((typed): boolean => isSupportedCountry(typed), {
      error: ({ input }) => `"${input}" is not a country. Use a two-letter code such as GB.`,
    }),
  })
  .refine(
    ({ file, out }) => resolve(file) !== resolve(out),
    'The region would overwrite the extract. Choose another file for it.',
  );

export type ImportOptions = z.input<typeof importOptions>;

export function checkedOptions(options: ImportOptions): ImportOptions {
  const { data, error } = importOptions.safeParse(options);
  if (error) throw new RegionError(error.issues.map(({ message }) => message).join('\n'));
  return data;
}

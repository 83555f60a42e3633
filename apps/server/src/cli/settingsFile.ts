import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import JSON5 from 'json5';
import type { z } from 'zod';
import { SetupError } from '../runtime/setupError';

/** JSON5 also takes the comments, trailing commas and byte-order mark that editors leave. */
async function readJson(path: string): Promise<unknown> {
  const bytes = await readFile(path);
  if (!isUtf8(bytes)) throw new SetupError(`${path} is not UTF-8 text. Save it again as UTF-8.`);
  try {
    return JSON5.parse(bytes.toString());
  } catch (error) {
    throw new SetupError((error as Error).message.replace('JSON5', `${path} is not valid JSON`));
  }
}

function describe(issue: z.core.$ZodIssue): string[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => `${[...issue.path, key].join('.')}: There is no such setting.`);
  }
  return [`${issue.path.join('.') || 'The whole file'}: ${issue.message}`];
}

export async function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  path: string | undefined,
): Promise<Settings> {
  const parsed = schema.safeParse(path === undefined ? {} : await readJson(path));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.flatMap(describe);
  throw new SetupError([`Mend these settings in ${path}:`, ...problems].join('\n  '));
}

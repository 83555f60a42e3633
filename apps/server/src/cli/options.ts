import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { isPostgresUrl } from '../db/location';
import { SetupError } from '../runtime/setupError';

export interface ServerOptions {
  port: number;
  host: string;
  region?: string;
  settings?: string;
  database?: string;
}

export const DEMO_DATABASE = 'data/demo';
export const TOWN_DATABASE = 'data/town';

export function parsedAs<Value>(schema: z.ZodType<Value>, hint: string): (typed: string) => Value {
  return (typed) => {
    const parsed = schema.safeParse(typed.trim());
    if (!parsed.success) throw new InvalidArgumentError(hint);
    return parsed.data;
  };
}

export const wholeNumber = (min: number, max: number): ((typed: string) => number) =>
  parsedAs(
    z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max)),
    `Give a whole number from ${min} to ${max}.`,
  );

// A mistyped URL must not quietly become a folder. Commander's own error would print its password.
function databaseLocation(typed: string): string {
  if (isPostgresUrl(typed) || !/^$|^\w{2,}:/.test(typed)) return typed;
  throw new SetupError('--database takes a folder, or a URL that starts with postgres://.');
}

export const databaseOption = (remark = ''): Option =>
  new Option('--database <location>', `a folder, or a postgres:// URL${remark}`).argParser(
    databaseLocation,
  );

export function withServerOptions(command: Command, { ownTown = false } = {}): Command {
  const file = (flags: string, description: string): Option =>
    new Option(flags, description).makeOptionMandatory(ownTown);
  return command
    .option('--port <number>', 'the port; 0 takes any free one', wholeNumber(0, 65_535), 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .addOption(file('--region <path>', 'a region made by "region import"'))
    .addOption(file('--settings <file>', 'a JSON file with fares, limits and the issuer'));
}

import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';

export interface ServerOptions {
  port: number;
  host: string;
  region?: string;
  settings?: string;
  database?: string;
}

export function parsedAs<Value>(schema: z.ZodType<Value>, hint: string): (typed: string) => Value {
  return (typed) => {
    const parsed = schema.safeParse(typed.trim());
    if (!parsed.success) throw new InvalidArgumentError(hint);
    return parsed.data;
  };
}

export const wholeNumber = (min: number, max: number): ((typed: string) => number) =>
  parsedAs(z.coerce.number().int().min(min).max(max), `Give a whole number from ${min} to ${max}.`);

export const portNumber = wholeNumber(0, 65_535);

export function withServerOptions(command: Command): Command {
  return command
    .option('--port <number>', 'the port to listen on; 0 takes any free one', portNumber, 4000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .option('--region <path>', 'a region made by "region import"')
    .option('--settings <file>', 'a JSON file of settings');
}

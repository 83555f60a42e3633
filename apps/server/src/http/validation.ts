import { describeProblem } from '@dlt/domain/contract/problems';
import type { Localized } from '@dlt/domain/language';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

function malformed(schema: z.ZodType, data: unknown, part: string): Refusal {
  const firstProblem = (language: keyof Localized): z.core.$ZodIssue | undefined =>
    schema.safeParse(data, { error: (issue) => describeProblem(issue)[language] }).error?.issues[0];
  const [en, es] = [firstProblem('en'), firstProblem('es')];
  const field = en?.path.join('.') || undefined;
  const subject = field ?? part;
  return new Refusal(
    400,
    'malformed',
    { en: `${subject}: ${en?.message}`, es: `${subject}: ${es?.message}` },
    { field },
  );
}

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart = 'request' }) =>
  (sent: unknown) => {
    // A body whose fields are all optional may be left out.
    const data = sent ?? {};
    const parsed = schema.safeParse(data);
    return parsed.success ? { value: parsed.data } : { error: malformed(schema, data, httpPart) };
  };

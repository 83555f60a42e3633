import type { z } from 'zod';
import type { Localized } from '../language';

const PROBLEMS = {
  required: { en: 'Fill this in.', es: 'Rellena este campo.' },
  invalid: { en: 'This is not in the expected form.', es: 'No tiene el formato esperado.' },
  number: { en: 'Enter a number.', es: 'Escribe un número.' },
  wholeNumber: { en: 'Enter a whole number.', es: 'Escribe un número entero.' },
  date: { en: 'Enter a real date, as YYYY-MM-DD.', es: 'Escribe una fecha real, como AAAA-MM-DD.' },
  datetime: {
    en: 'Enter a real time with its zone, such as 2030-05-17T09:00:00Z.',
    es: 'Escribe una hora real con su zona, como 2030-05-17T09:00:00Z.',
  },
  year: { en: 'Check the year.', es: 'Revisa el año.' },
  unprintable: {
    en: 'This has a character that cannot be stored.',
    es: 'Contiene un carácter que no se puede guardar.',
  },
} satisfies Record<string, Localized>;

/** Options for `refine`, giving its failure a message in every language. */
export function problem(text: keyof typeof PROBLEMS | Localized): { params: Localized } {
  return { params: typeof text === 'string' ? PROBLEMS[text] : text };
}

/** What is wrong with one input, in the words that both a form and the API show. */
export function describeProblem(issue: z.core.$ZodRawIssue): Localized {
  if (issue.code === 'custom') return (issue.params as Localized | undefined) ?? PROBLEMS.invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return PROBLEMS.required;

  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return {
          en: `Use at least ${issue.minimum} characters.`,
          es: `Usa al menos ${issue.minimum} caracteres.`,
        };
      }
      return issue.inclusive
        ? {
            en: `This must be at least ${issue.minimum}.`,
            es: `Debe ser al menos ${issue.minimum}.`,
          }
        : {
            en: `This must be more than ${issue.minimum}.`,
            es: `Debe ser mayor que ${issue.minimum}.`,
          };
    case 'too_big':
      return issue.origin === 'string'
        ? {
            en: `Use at most ${issue.maximum} characters.`,
            es: `Usa como máximo ${issue.maximum} caracteres.`,
          }
        : {
            en: `This must be at most ${issue.maximum}.`,
            es: `Debe ser como máximo ${issue.maximum}.`,
          };
    case 'invalid_value': {
      const choices = issue.values.join(', ');
      return { en: `Choose one of: ${choices}.`, es: `Elige entre: ${choices}.` };
    }
    case 'invalid_format':
      return issue.format === 'date' || issue.format === 'datetime'
        ? PROBLEMS[issue.format as 'date' | 'datetime']
        : PROBLEMS.invalid;
    case 'invalid_type':
      if (issue.expected === 'int') return PROBLEMS.wholeNumber;
      return issue.expected === 'number' ? PROBLEMS.number : PROBLEMS.invalid;
    default:
      return PROBLEMS.invalid;
  }
}

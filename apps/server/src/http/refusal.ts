import type { ErrorReply } from '@dlt/domain/contract/values';
import type { Language, Localized } from '@dlt/domain/language';

/** A request that we decline, with words fit to show to the person who made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    private readonly text: Localized,
    private readonly details: Omit<ErrorReply, 'code' | 'message'> = {},
  ) {
    super(text.en);
  }

  /** The cause goes to the log, never to the caller. */
  causedBy(cause: unknown): this {
    this.cause = cause;
    return this;
  }

  replyIn(language: Language): ErrorReply {
    return { code: this.code, message: this.text[language], ...this.details };
  }
}

export const signedOut = (): Refusal =>
  new Refusal(401, 'signed_out', {
    en: 'Sign in to continue.',
    es: 'Inicia sesión para continuar.',
  });

export const profileMissing = (): Refusal =>
  new Refusal(403, 'profile_missing', {
    en: 'Enter your name and phone number first.',
    es: 'Escribe primero tu nombre y tu teléfono.',
  });

export const wrongRole = (): Refusal =>
  new Refusal(403, 'wrong_role', {
    en: 'Your account cannot do this.',
    es: 'Tu cuenta no puede hacer esto.',
  });

/** Also the answer for a record that is someone else's. */
export const notFound = (): Refusal =>
  new Refusal(404, 'not_found', { en: 'We could not find that.', es: 'No lo hemos encontrado.' });

export function found<Record>(record: Record | null | undefined): Record {
  if (record === null || record === undefined) throw notFound();
  return record;
}

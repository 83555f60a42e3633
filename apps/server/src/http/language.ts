import { preferredLanguage, type Language } from '@dlt/domain/language';
import type { FastifyRequest } from 'fastify';

export function languageOf(request: Pick<FastifyRequest, 'headers'>): Language {
  return preferredLanguage(request.headers['accept-language']?.split(',') ?? []);
}

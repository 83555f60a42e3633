import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { languageOf } from './language';
import { notFound, Refusal } from './refusal';

const tooLarge = (): Refusal =>
  new Refusal(413, 'too_large', {
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  });

const unreadable = (): Refusal =>
  new Refusal(400, 'malformed', {
    en: 'The request could not be read.',
    es: 'No se ha podido leer la petición.',
  });

const ourFault = (): Refusal =>
  new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo.',
  });

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return notFound();
  if (error.statusCode === 413) return tooLarge();
  return error.statusCode && error.statusCode < 500 ? unreadable() : ourFault();
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'A request failed');
  void reply.code(refusal.status).send(refusal.replyIn(languageOf(request)));
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, namesAMissingRow } from '../db/failures';
import type { Context } from '../runtime/context';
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

const unavailable = (): Refusal =>
  new Refusal(503, 'unavailable', {
    en: 'The service is unavailable for a moment. Try again.',
    es: 'El servicio no está disponible en este momento. Inténtalo de nuevo.',
  });

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404 || namesAMissingRow(error)) return notFound();
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode && error.statusCode < 500) return unreadable();
  return isDatabaseAway(error) ? unavailable() : ourFault();
}

type ErrorSender = (
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) => void;

export function errorSender({ log }: Context): ErrorSender {
  return (err, request, reply) => {
    const refusal = asRefusal(err);
    if (refusal.status >= 500) {
      // The route's pattern, since its real address can hold a position or a secret.
      log.error(
        { err, method: request.method, route: request.routeOptions.url },
        'A request failed',
      );
    }
    void reply.code(refusal.status).send(refusal.replyIn(languageOf(request)));
  };
}

import type { FastifyBodyParser, FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

const notJson = (): Refusal =>
  new Refusal(400, 'malformed', {
    en: 'Send the body as JSON, with Content-Type: application/json.',
    es: 'Envía el cuerpo como JSON, con Content-Type: application/json.',
  });

export function readJsonBodies(app: FastifyInstance): void {
  // Many clients label every POST as JSON or as a form, even one with nothing to say.
  const unlessEmpty = (type: string, parse: FastifyBodyParser<string>): void =>
    app.addContentTypeParser<string>(type, { parseAs: 'string' }, (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
    );

  app.removeAllContentTypeParsers();
  unlessEmpty('application/json', app.getDefaultJsonParser('error', 'error'));
  unlessEmpty('*', () => Promise.reject(notJson()));
}

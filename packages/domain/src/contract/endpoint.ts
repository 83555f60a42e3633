import type { z } from 'zod';

/**
 * Who may call an endpoint. `session` needs a token, `user` a profile as well, and the provider
 * levels an application of that kind. Whether a record is the caller's is each service's question.
 */
export type Access =
  'public' | 'session' | 'user' | 'provider' | 'instructor' | 'driver' | 'operator';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON reply. With neither this nor `produces`, the answer is 204. */
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  status?: 201 | 302;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a client sends, as JSON: instants are ISO strings. */
export type Sent<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler gets once it is parsed: instants are Dates, and defaults are filled in. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

import type { Endpoint, Parsed } from '@dlt/domain/contract/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../runtime/context';
import type { Actor } from './gate';

interface Exchange {
  ctx: Context;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<E extends Endpoint> = E extends { reply: infer Schema }
  ? z.output<Schema>
  : E extends { produces: string }
    ? Uint8Array | string
    : void;

type Handler<E extends Endpoint, Caller> = (
  call: Exchange & Parsed<E> & Caller,
) => Answer<E> | Promise<Answer<E>>;

export type Call = Exchange & Parsed<Required<Endpoint>> & { actor?: Actor; tokenHash?: string };

export interface Route {
  endpoint: Endpoint;
  checksOwnToken: boolean;
  /** Takes in a body that is not JSON before any transaction starts, as a phone may send slowly. */
  read?: (request: FastifyRequest) => Promise<Buffer>;
  handle: (call: Call) => unknown;
}

/** Pairs an endpoint of the contract with its handler, behind the gate that the endpoint names. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: NoInfer<
    Handler<E, E['access'] extends 'public' ? unknown : { actor: Actor; tokenHash: string }>
  >,
): Route {
  return { endpoint, checksOwnToken: false, handle: handle as Route['handle'] };
}

/** A route whose body is the file that `read` takes from the request. */
export function uploadRoute<E extends Endpoint>(
  endpoint: E,
  read: NonNullable<Route['read']>,
  handle: NoInfer<Handler<E, { actor: Actor; body: Buffer }>>,
): Route {
  return { endpoint, checksOwnToken: false, read, handle: handle as Route['handle'] };
}

/** For the hot paths, whose one batched statement checks the token too. */
export function selfCheckingRoute<E extends Endpoint>(
  endpoint: E,
  handle: NoInfer<Handler<E, { tokenHash: string }>>,
): Route {
  return { endpoint, checksOwnToken: true, handle: handle as Route['handle'] };
}

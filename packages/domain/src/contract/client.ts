import type { Endpoint } from './endpoint';
import { endpoints, type EndpointName, type Input, type Reply } from './index';

export interface ApiRequest {
  method: Endpoint['method'];
  /** The path with its query string. */
  url: string;
  body?: unknown;
}

type Scalars = Record<string, string | number | boolean | undefined>;

export function requestFor<Name extends EndpointName>(name: Name, input?: Input<Name>): ApiRequest {
  const { method, path } = endpoints[name];
  const {
    params = {},
    query = {},
    body,
  } = (input ?? {}) as { params?: Scalars; query?: Scalars; body?: unknown };
  const filledPath = path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(params[key] ?? ''),
  );
  const search = Object.entries(query)
    .flatMap(([key, value]) => (value === undefined ? [] : `${key}=${encodeURIComponent(value)}`))
    .join('&');
  return { method, url: search ? `${filledPath}?${search}` : filledPath, body };
}

export type Client = { [Name in EndpointName]: (input?: Input<Name>) => Promise<Reply<Name>> };

/** A typed function for each endpoint, over any way of sending a request. */
export function createClient(send: (request: ApiRequest) => Promise<unknown>): Client {
  const names = Object.keys(endpoints) as EndpointName[];
  return Object.fromEntries(
    names.map((name) => [name, (input?: Input<EndpointName>) => send(requestFor(name, input))]),
  ) as Client;
}

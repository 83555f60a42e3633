import { once } from 'node:events';
import { createServer, isIPv6, type AddressInfo } from 'node:net';
import { SetupError } from '../runtime/setupError';
import type { ServerOptions } from './options';

/** Where a server listens, and where browsers find it. */
export interface Site {
  host: string;
  port: number;
  /** How this machine reaches it. */
  address: string;
  origins: string[];
}

const EVERY_INTERFACE = ['0.0.0.0', '::'];

/** Tries the port before the slow work starts, and turns 0 into a free one. */
export async function freePort(host: string, port: number): Promise<number> {
  const probe = createServer().listen({ host, port });
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'it is in use' : code;
    throw new SetupError(`Cannot listen on port ${port} of ${host}: ${reason}. Choose another.`);
  });
  const bound = probe.address() as AddressInfo;
  probe.on('connection', (socket) => socket.destroy());
  await once(probe.close(), 'close');
  return bound.port;
}

export async function claimSite(
  { host, port: wanted }: ServerOptions,
  publicUrl?: string,
): Promise<Site> {
  const port = await freePort(host, wanted);
  const origin = (name: string): string =>
    new URL(`http://${isIPv6(name) ? `[${name}]` : name}:${port}`).origin;
  return {
    host,
    port,
    address: origin(EVERY_INTERFACE.includes(host) ? '127.0.0.1' : host),
    origins: publicUrl ? [publicUrl] : ['localhost', '127.0.0.1', '::1'].map(origin),
  };
}

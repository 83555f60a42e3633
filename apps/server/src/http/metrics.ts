import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';

export function recordMetrics(app: FastifyInstance): void {
  collectDefaultMetrics();
  new Gauge({
    name: 'http_waiting_polls',
    help: 'Polls that are waiting for a change',
    collect() {
      this.set(app.waitingRoom.size);
    },
  });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: "Time taken to answer, a poll's wait included",
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const labels = { method, route: routeOptions.url ?? 'other', status: statusCode };
    durations.observe(labels, elapsedTime / 1000);
    done();
  });
}

/** Metrics have a port of their own, on this machine only. */
export async function serveMetrics(
  port: number,
  read = (): Promise<string> => register.metrics(),
): Promise<void> {
  const app = Fastify();
  app.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await read()),
  );
  await app.listen({ host: '127.0.0.1', port });
}

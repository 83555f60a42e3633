import type { Waiting } from '@dlt/domain/contract/values';
import { SECOND } from '@dlt/domain/time';
import type { FastifyReply } from 'fastify';
import type { Context } from '../runtime/context';
import type { Topic } from '../runtime/wakeups';

/**
 * Answers with `read` as soon as its cursor differs from the caller's, or when the wait ends.
 * Every answer comes from a fresh `read`, so `read` must check the caller's access itself.
 */
export async function poll<Answer extends { cursor: string | null }>(
  { ctx, reply, query }: { ctx: Context; reply: FastifyReply; query: Waiting },
  topic: Topic,
  read: () => Promise<Answer>,
): Promise<Answer> {
  if (query.after === undefined || query.wait === 0) return read();

  let over = reply.raw.destroyed;
  let wake = (): void => {};
  const stop = (): void => {
    over = true;
    wake();
  };
  const leave = reply.server.waitingRoom.enter(reply.request.accountId, stop);
  const timer = setTimeout(stop, query.wait * SECOND);
  const stopListening = ctx.wakeups.listen(topic, () => wake());
  reply.raw.once('close', stop);

  try {
    for (;;) {
      // Armed before the read, so that a change during it is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const answer = await read();
      if (over || answer.cursor !== query.after) return answer;
      await woken;
      // The caller has gone, so this answer reaches nobody and needs no fresh read.
      if (reply.raw.destroyed) return answer;
    }
  } finally {
    clearTimeout(timer);
    stopListening();
    leave();
  }
}

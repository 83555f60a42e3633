import { hash } from 'node:crypto';
import { DAY } from '@dlt/domain/time';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { followsAFailedStatement } from '../db/failures';
import { onlyRow } from '../db/rows';
import { replays } from '../db/schema/accounts';
import { transaction, type Tx } from '../runtime/context';
import { purgeAfter } from '../runtime/deadlines';
import { languageOf } from './language';
import { Refusal } from './refusal';
import type { Call, Route } from './route';

const MAX_KEY_LENGTH = 200;

export const purgeReplays = purgeAfter(replays.createdAt, DAY);

const keyTooLong = (): Refusal =>
  new Refusal(400, 'malformed', {
    en: `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`,
    es: `Una Idempotency-Key tiene como máximo ${MAX_KEY_LENGTH} caracteres.`,
  });

const keyReused = (): Refusal =>
  new Refusal(422, 'idempotency_key_reused', {
    en: 'This Idempotency-Key was used for a different request.',
    es: 'Esta Idempotency-Key ya se usó en otra petición.',
  });

export function idempotencyKeyOf({ method, headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key'];
  if (method !== 'POST' || typeof key !== 'string') return undefined;
  if (key.length > MAX_KEY_LENGTH) throw keyTooLong();
  return key;
}

type Answer = Pick<typeof replays.$inferSelect, 'status' | 'body'>;

// A refusal is an answer too: rolling it back would undo a counted wrong try at a code.
async function answerOf(call: Call, handle: Route['handle']): Promise<Answer> {
  try {
    const answer = await handle(call);
    return {
      status: call.reply.statusCode,
      body: answer === undefined ? null : (call.reply.serialize(answer) as string),
    };
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    return { status: error.status, body: JSON.stringify(error.replyIn(languageOf(call.request))) };
  }
}

/** A refusal that explains a broken constraint leaves the transaction unusable without this. */
async function answerInSavepoint(tx: Tx, call: Call, handle: Route['handle']): Promise<Answer> {
  let answer: Answer | undefined;
  try {
    return await transaction(
      tx,
      async (ctx) => (answer = await answerOf({ ...call, ctx }, handle)),
    );
  } catch (error) {
    if (answer && followsAFailedStatement(error)) return answer;
    throw error;
  }
}

/**
 * Commits a request's effect together with its answer. A repeat that arrives meanwhile waits on
 * the key's row, and then gets that answer.
 */
export async function answerOnce(
  call: Call,
  owner: { accountId: string; key: string },
  handle: Route['handle'],
): Promise<string | undefined> {
  const { ctx, request, reply } = call;
  const content = Buffer.isBuffer(call.body) ? hash('sha256', call.body) : call.body;
  const requestHash = hash('sha256', JSON.stringify([request.url, content]), 'base64url');
  const thisKey = and(eq(replays.accountId, owner.accountId), eq(replays.key, owner.key));

  const { status, body } = await transaction(ctx, async (tx) => {
    const [claimed] = await tx.db
      .insert(replays)
      .values({ ...owner, requestHash, createdAt: tx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!claimed) {
      const first = onlyRow(await tx.db.select().from(replays).where(thisKey));
      if (first.requestHash !== requestHash) throw keyReused();
      return first;
    }
    const answer = await answerInSavepoint(tx, call, handle);
    await tx.db.update(replays).set(answer).where(thisKey);
    return answer;
  });

  if (status) reply.code(status);
  if (body) reply.type('application/json');
  return body ?? undefined;
}

import { randomBytes } from 'node:crypto';
import type { Reply } from '@dlt/domain/contract';
import { hashToken } from '../../http/gate';
import { transaction, type Context } from '../../runtime/context';
import { insertSession, upsertAccount } from './queries';

const TOKEN_BYTES = 32;

/** Signs in the person whom the issuer calls `subject`, making their account the first time. */
export function openSession(ctx: Context, subject: string): Promise<Reply<'openSession'>> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  return transaction(ctx, async ({ db, clock }) => {
    const accountId = await upsertAccount(db, { authId: subject });
    await insertSession(db, { tokenHash: hashToken(token), accountId, createdAt: clock.now() });
    return { token, accountId };
  });
}

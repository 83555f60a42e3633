import type { Reply } from '@dlt/domain/contract';
import { transaction, type Context } from '../../runtime/context';
import { hashToken, newToken } from '../../runtime/secrets';
import { insertSession, upsertAccount } from './queries';

/** Signs in the person whom the issuer calls `subject`, making their account the first time. */
export function openSession(ctx: Context, subject: string): Promise<Reply<'openSession'>> {
  const token = newToken();
  return transaction(ctx, async ({ db, clock }) => {
    const accountId = await upsertAccount(db, { authId: subject });
    await insertSession(db, { tokenHash: hashToken(token), accountId, createdAt: clock.now() });
    return { token, accountId };
  });
}

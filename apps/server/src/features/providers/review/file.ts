import type { Change, providerFile } from '@dlt/domain/contract/operator';
import { changesSince } from '@dlt/domain/verification';
import type { z } from 'zod';
import { found } from '../../../http/refusal';
import type { Context } from '../../../runtime/context';
import { providerProfileOf } from '../profile';
import { selectProvider, type ProviderRecord } from '../queries';
import { wasEverVerified } from '../standing';
import { selectDuplicates } from './queries';

export type ReviewFile = z.output<typeof providerFile>;

// Comparing with the rejected version alone would let a change slip through by being sent twice.
function changesIn(provider: ProviderRecord): Change[] {
  if (!provider.application) return [];
  const { turnedDown, credentials } = provider.application;
  const reviewed = [turnedDown, wasEverVerified(provider) ? provider : null];
  return changesSince(
    reviewed.filter((version) => version !== null),
    credentials,
  );
}

/** All that an operator needs in order to decide. */
export async function fileOn({ db }: Context, userId: string): Promise<ReviewFile> {
  const provider = found(await selectProvider(db, userId));
  return {
    ...providerProfileOf(provider),
    changes: changesIn(provider),
    duplicates: await selectDuplicates(db, userId, provider.application?.credentials ?? provider),
  };
}

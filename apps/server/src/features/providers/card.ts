import type { providerCard } from '@dlt/domain/contract/trips';
import type { Vehicle } from '@dlt/domain/contract/vehicles';
import { roundHalfUp } from '@dlt/domain/money';
import { uploadPath } from '@dlt/domain/urls';
import type { z } from 'zod';
import type { ProviderRow } from '../../db/schema/providers';

type Ratings = Pick<ProviderRow, 'ratingSum' | 'ratingCount'>;
type Shown = Pick<
  ProviderRow,
  'userId' | 'kind' | 'status' | 'name' | 'portraitId' | 'validThrough'
>;

export const photoUrlOf = (uploadId: string | null): string | null =>
  uploadId && uploadPath(uploadId);

export const ratingAvgOf = ({ ratingSum, ratingCount }: Ratings): number =>
  ratingCount && roundHalfUp(ratingSum / ratingCount, 2);

/** What customers see of a provider. */
export function providerCardOf(
  provider: Shown & Ratings,
  vehicle: Vehicle,
): z.output<typeof providerCard> {
  const certified = provider.kind === 'instructor' && provider.status === 'verified';
  return {
    id: provider.userId,
    name: provider.name,
    photoUrl: photoUrlOf(provider.portraitId),
    ratingAvg: ratingAvgOf(provider),
    ratingCount: provider.ratingCount,
    certifiedUntil: certified ? provider.validThrough : null,
    vehicle,
  };
}

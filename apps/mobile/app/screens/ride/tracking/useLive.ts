import type { Reply } from '@dlt/domain/contract';
import { useGetProviderLocationQuery } from '@/store/trips';

type Live = Reply<'getProviderLocation'>;

/** One field of a trip's live feed. All callers share one poll, and each redraws for its field alone. */
export function useLive<Field extends keyof Live>(
  id: string,
  field: Field,
): Live[Field] | undefined {
  return useGetProviderLocationQuery(
    { params: { id }, query: {} },
    {
      refetchOnMountOrArgChange: false,
      selectFromResult: ({ currentData }) => ({ value: currentData?.[field] }),
    },
  ).value;
}

import type { FamilyLink } from '@dlt/domain/contract/family';
import type { Query } from '@/components/Loaded';
import { useListFamilyLinksQuery } from '@/store/family';

/** The accepted links through which others may see me, paused or not. */
export function useViewers(): Query<FamilyLink[]> {
  const { data, error, refetch } = useListFamilyLinksQuery();
  const viewers = data?.items.filter(
    ({ side, status }) => side === 'owner' && status === 'accepted',
  );
  return { currentData: viewers, error, refetch };
}

import type { ReactNode } from 'react';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useKnownPlaces } from '@/hooks/useKnownPlaces';
import type { RideDraft } from './useRideDraft';

const SHOWN = 3;

export function UsualDestinations({ draft }: { draft: RideDraft }): ReactNode {
  const { saved, recent } = useKnownPlaces();
  const usual = [...saved, ...recent].filter(
    ({ place }) => place.address !== draft.pickup?.address,
  );
  if (!usual.length) return null;

  return (
    <Column gap={0}>
      {usual.slice(0, SHOWN).map(({ place, row }, index) => (
        <ListRow key={index} {...row} onPress={() => draft.change({ destination: place })} />
      ))}
    </Column>
  );
}

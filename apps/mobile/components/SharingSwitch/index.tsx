import type { FamilyLink } from '@dlt/domain/contract/family';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceFailure } from '@/components/Banner';
import { SwitchRow } from '@/components/SwitchRow';
import { useSetSharingMutation } from '@/store/family';

interface SharingSwitchProps {
  link: FamilyLink;
  /** Switching on then shares this trip alone. */
  tripId?: string;
}

/** It moves only once the server agrees, so it never says "Paused" while someone can still see. */
export function SharingSwitch({ link, tripId }: SharingSwitchProps): ReactNode {
  const { t } = useTranslation();
  const [setSharing] = useSetSharingMutation();
  const state = link.sharedTripId ? 'forTrip' : link.sharing ? 'on' : 'paused';

  return (
    <SwitchRow
      title={link.viewerName ?? link.invitePhone}
      detail={t(`family.sharing.${state}`)}
      value={state !== 'paused'}
      onChange={(sharing) =>
        setSharing({ params: { id: link.id }, body: { sharing, tripId } })
          .unwrap()
          .catch(announceFailure)
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { LocationHelp } from '@/components/LocationHelp';
import { allowsLocating } from '@/device/location/access';
import { useRegion } from '@/hooks/useAccount';
import { useMyPlace } from '@/hooks/useMyPlace';
import { nameOf } from '@/utils/places';
import type { Picking } from './picking';

export function MyPositionRow({ onPick, onPin }: Picking): ReactNode {
  const { t } = useTranslation();
  const { name: region } = useRegion();
  const { place, position, access, locating, isOutOfTown, roughMetres, ask } = useMyPlace();
  const row = { icon: 'navigate-outline', title: t('places.myPosition'), accessory: null } as const;

  if (locating) return <ListRow {...row} detail={t('places.locating')} />;
  if (!allowsLocating(access)) return <LocationHelp purpose="pickup" />;
  if (isOutOfTown) return <ListRow {...row} detail={t('places.youAreOutside', { region })} />;
  if (!place) return <ListRow {...row} detail={t('places.noFix')} onPress={ask} />;

  const metres = Math.ceil(position?.accuracy ?? 0);
  const name = nameOf(place);
  return (
    <ListRow
      {...row}
      detail={metres ? t('places.accuracy', { name, metres }) : name}
      onPress={() => (roughMetres ? onPin({ point: place, roughMetres }) : onPick(place))}
    />
  );
}

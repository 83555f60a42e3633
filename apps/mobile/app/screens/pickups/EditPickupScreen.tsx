import { PICKUP_KINDS } from '@dlt/domain/contract/pickups';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useListPickupsQuery } from '@/store/pickups';
import { PickupForm } from './PickupForm';

/** Edits the saved pickup with that id, or adds one of that kind. */
export function EditPickupScreen({ route }: StaticScreenProps<{ idOrKind: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useListPickupsQuery();
  const pickups = query.data?.items;
  const saved = pickups?.find(({ id }) => id === route.params.idOrKind);
  const kind = PICKUP_KINDS.find((name) => name === route.params.idOrKind);

  if (saved)
    return (
      <PickupForm title={t('places.pickups.edit')} initial={{ ...saved, note: saved.note ?? '' }} />
    );
  if (pickups && kind) {
    const label = kind === 'custom' ? '' : t(`places.pickups.kind.${kind}`);
    return (
      <PickupForm
        title={t(`places.pickups.add.${kind}`)}
        initial={{ kind, label, note: '', isDefault: !pickups.length }}
      />
    );
  }
  return (
    <Screen title={t('places.pickups.title')}>
      <Loaded query={query}>
        {() => <Empty icon="location-outline" message={t('places.pickups.gone')} />}
      </Loaded>
    </Screen>
  );
}

import type { Place } from '@dlt/domain/contract/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { colours } from '@/constants/theme';
import { inFull, nameOf, whereaboutsOf } from '@/utils/places';
import type { Picking } from './shared';

interface PlaceRowProps extends Picking {
  place: Place;
  icon: IconName;
  /** The name that it was saved under. */
  savedAs?: string;
  note?: string;
}

export function PlaceRow({ place, icon, savedAs, note, onPick, onPin }: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const name = savedAs ?? nameOf(place);
  return (
    <Row gap={0}>
      <ListRow
        icon={icon}
        title={name}
        detail={savedAs ? inFull(place) : whereaboutsOf(place)}
        accessory={null}
        onPress={() => onPick(place, note)}
        style={{ flex: 1 }}
      />
      <GlyphButton
        icon="map-outline"
        colour={colours.faint}
        label={t('places.showOnMap', { name })}
        onPress={() => onPin({ point: place, keeps: place, note })}
      />
    </Row>
  );
}

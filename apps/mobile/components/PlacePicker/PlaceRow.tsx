import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { colours } from '@/constants/theme';
import type { Suggestion } from '@/hooks/useKnownPlaces';
import type { Picking } from './picking';

export function PlaceRow({ place, note, row, onPick, onPin }: Suggestion & Picking): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0}>
      <ListRow {...row} accessory={null} onPress={() => onPick(place, note)} style={{ flex: 1 }} />
      <GlyphButton
        icon="map-outline"
        colour={colours.faint}
        label={t('places.showOnMap', { name: row.title })}
        onPress={() => onPin({ point: place, keeps: place, note })}
      />
    </Row>
  );
}

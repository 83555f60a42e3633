import { placeEndpoints } from '@dlt/domain/contract/places';
import type { Place } from '@dlt/domain/contract/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/Button';
import { TextBox } from '@/components/Form/TextBox';
import { ListRow } from '@/components/ListRow';
import { GUTTER } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { useMyPlace } from '@/hooks/useMyPlace';
import { nameOf } from '@/utils/places';
import { KnownPlaces } from './KnownPlaces';
import { MyPositionRow } from './MyPositionRow';
import type { Picking, Purpose } from './picking';
import { SearchResults } from './SearchResults';

const LONGEST_SEARCH = placeEndpoints.searchPlaces.query.shape.q.unwrap().maxLength ?? undefined;

interface SearchStepProps extends Picking {
  purpose: Purpose;
  value?: Place | null;
  typed: string;
  onType: (typed: string) => void;
}

export function SearchStep({
  purpose,
  value,
  typed,
  onType,
  ...picking
}: SearchStepProps): ReactNode {
  const { t } = useTranslation();
  const { centre } = useRegion();
  const { position, isOutOfTown } = useMyPlace();
  const near = position && !isOutOfTown ? position : centre;
  const search = typed.trim();

  const onTheMap = (
    <ListRow
      icon="map-outline"
      title={t('places.chooseOnMap')}
      onPress={() => picking.onPin({ point: value ?? near })}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <TextBox
          autoFocus
          label={t('places.search')}
          placeholder={t('places.searchExample')}
          value={typed}
          onChangeText={onType}
          maxLength={LONGEST_SEARCH}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          accessory={
            typed ? (
              <GlyphButton icon="close" label={t('places.clear')} onPress={() => onType('')} />
            ) : null
          }
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {search ? (
          <>
            <SearchResults {...picking} search={search} near={near} />
            {onTheMap}
          </>
        ) : (
          <>
            {purpose === 'pickup' && <MyPositionRow {...picking} />}
            {value && (
              <ListRow
                icon="move-outline"
                title={t('places.movePin')}
                detail={t('places.addressStays', { name: nameOf(value) })}
                onPress={() => picking.onPin({ point: value, keeps: value })}
              />
            )}
            {onTheMap}
            <KnownPlaces {...picking} />
          </>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: GUTTER, paddingBottom: 8 },
  list: { gap: 4, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

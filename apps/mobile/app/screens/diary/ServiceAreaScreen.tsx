import type { ServiceArea } from '@dlt/domain/contract/providers';
import { point } from '@dlt/domain/contract/values';
import { diagonalOf, type Point } from '@dlt/domain/geo';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { PlaceBox } from '@/components/Form/PlaceBox';
import { OnceLoaded } from '@/components/OnceLoaded';
import { SwitchRow } from '@/components/SwitchRow';
import { TownMap } from '@/components/TownMap';
import { radii } from '@/constants/theme';
import { useRegion } from '@/hooks/useAccount';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useChangeTermsMutation, useGetMyProviderQuery } from '@/store/account';
import { useNearestPlaceQuery } from '@/store/places';
import { placeAt } from '@/utils/places';
import { optionsWith } from './optionsWith';
import { SavingScreen } from './SavingScreen';

const RADII_KM = [2, 3, 4, 5, 6, 8, 10, 15, 20, 30];
const USUAL_RADIUS_KM = 3;

const areaForm = z.object({ limited: z.boolean(), centre: point, radiusKm: z.number() });

const pointOf = ({ lat, lon }: Point): Point => ({ lat, lon });

export function ServiceAreaScreen(): ReactNode {
  const { t } = useTranslation();
  const title = t('shell.more.serviceArea');
  return (
    <OnceLoaded title={title} query={useGetMyProviderQuery()}>
      {({ serviceArea }) => <AreaForm title={title} saved={serviceArea} />}
    </OnceLoaded>
  );
}

function AreaForm({ title, saved }: { title: string; saved: ServiceArea | null }): ReactNode {
  const { t } = useTranslation();
  const region = useRegion();
  const [changeTerms] = useChangeTermsMutation();
  const form = useValidatedForm(areaForm, {
    limited: saved !== null,
    centre: pointOf(saved ?? region.centre),
    radiusKm: saved?.radiusKm ?? USUAL_RADIUS_KM,
  });
  const { control } = form;
  const { value: limited, onChange: setLimited } = useController({
    control,
    name: 'limited',
  }).field;
  const { value: centre, onChange: setCentre } = useController({ control, name: 'centre' }).field;
  const radiusKm = useWatch({ control, name: 'radiusKm' });
  const { currentData: address } = useNearestPlaceQuery({ query: centre });

  const moveTo = (place: Point): void => setCentre(pointOf(place));

  const serviceArea = limited ? { ...centre, radiusKm } : null;

  return (
    <SavingScreen
      title={title}
      form={form}
      onSave={() => changeTerms({ body: { serviceArea } }).unwrap()}
    >
      <SwitchRow
        title={t('diary.area.limit')}
        detail={
          limited ? t('diary.area.limited') : t('diary.area.wholeRegion', { region: region.name })
        }
        value={limited}
        onChange={setLimited}
      />
      <TownMap
        label={t('diary.area.map')}
        style={{ minHeight: 260, borderRadius: radii.card }}
        {...(limited
          ? {
              circle: { centre, radiusKm },
              pins: [{ point: centre, kind: 'pickup' }],
              onPress: moveTo,
            }
          : { fit: diagonalOf(region.bounds) })}
      />
      {limited && (
        <>
          <ChoiceField
            control={control}
            name="radiusKm"
            label={t('diary.area.radius')}
            options={optionsWith(RADII_KM, radiusKm, (km) => t('common.km', { km }))}
          />
          <PlaceBox
            label={t('diary.area.centre')}
            hint={t('diary.area.centreHint')}
            value={placeAt(centre, address)}
            onChange={moveTo}
          />
        </>
      )}
    </SavingScreen>
  );
}

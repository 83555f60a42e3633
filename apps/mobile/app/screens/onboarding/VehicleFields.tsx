import { MAX_SEATS } from '@dlt/domain/contract/providers';
import { CAR_CLASSES, CUSTOM_TYPES, TRANSMISSIONS } from '@dlt/domain/contract/vehicles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/Form/ChoiceField';
import { TextField } from '@/components/Form/TextField';
import type { InApplication } from './typedApplication';

const SEAT_COUNTS = Array.from({ length: MAX_SEATS }, (_, index) => index + 1);

export function VehicleFields({ control }: InApplication): ReactNode {
  const { t } = useTranslation();
  const [kind, carClass] = useWatch({ control, name: ['kind', 'vehicle.carClass'] });
  return (
    <>
      {(['make', 'model', 'colour', 'plate'] as const).map((field) => (
        <TextField
          key={field}
          control={control}
          name={`vehicle.${field}`}
          label={t(`onboarding.field.${field}`)}
          autoCorrect={false}
          autoCapitalize={field === 'plate' ? 'characters' : 'words'}
        />
      ))}
      <ChoiceField
        control={control}
        name="vehicle.carClass"
        label={t('onboarding.field.carClass')}
        options={CAR_CLASSES.map((value) => ({ value, label: t(`common.carClass.${value}`) }))}
      />
      {carClass === 'custom' && (
        <ChoiceField
          control={control}
          name="vehicle.customType"
          label={t('onboarding.field.customType')}
          options={CUSTOM_TYPES.map((value) => ({ value, label: t(`common.customType.${value}`) }))}
        />
      )}
      {kind === 'instructor' && (
        <ChoiceField
          control={control}
          name="transmission"
          label={t('onboarding.field.transmission')}
          options={TRANSMISSIONS.map((value) => ({
            value,
            label: t(`common.transmission.${value}`),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="vehicle.seats"
        label={t('onboarding.field.seats')}
        options={SEAT_COUNTS.map((value) => ({ value, label: String(value) }))}
      />
    </>
  );
}

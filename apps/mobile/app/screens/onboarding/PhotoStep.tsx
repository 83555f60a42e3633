import type { PhotoKind } from '@dlt/domain/contract/providers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerBox } from '@/components/Form/PickerBox';
import { TextField } from '@/components/Form/TextField';
import { WhenField } from '@/components/Form/WhenField';
import { useMe, useRegion } from '@/hooks/useAccount';
import { PhotoField } from './PhotoField';
import type { InApplication } from './typedApplication';
import { VehicleFields } from './VehicleFields';

type PhotoStepProps = InApplication & { photo: PhotoKind };

export function PhotoStep(props: PhotoStepProps): ReactNode {
  return (
    <>
      <PhotoField {...props} />
      <TypedFields {...props} />
    </>
  );
}

function TypedFields({ control, photo }: PhotoStepProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useRegion();
  if (photo === 'portrait') return <ProfileName />;
  if (photo === 'vehicle') return <VehicleFields control={control} />;

  return (
    <>
      {photo !== 'insurance' && (
        <TextField
          control={control}
          name={`${photo}No`}
          label={t(`onboarding.field.${photo}No`)}
          autoCorrect={false}
          autoCapitalize="characters"
        />
      )}
      <WhenField
        control={control}
        mode="date"
        name={`${photo}Expires`}
        label={t(`onboarding.field.${photo}Expires`)}
      />
      {photo === 'certificate' && (
        <TextField
          control={control}
          name="hourlyPrice"
          label={t('onboarding.hourlyPrice', { currency })}
          hint={t('onboarding.priceHint')}
          inputMode="decimal"
        />
      )}
    </>
  );
}

function ProfileName(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PickerBox
      icon="create-outline"
      label={t('onboarding.field.name')}
      hint={t('onboarding.nameHint')}
      shown={useMe().name}
      onPress={() => navigate('Profile')}
    />
  );
}

import { CUSTOM_TYPES } from '@dlt/domain/contract/vehicles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { NoteBox } from './NoteBox';
import type { RideDraft } from './useRideDraft';

export function CustomVehicleSheet({
  draft,
  ...sheet
}: Pick<SheetProps, 'open' | 'onClose'> & { draft: RideDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      title={t('common.carClass.custom')}
      footer={<Button label={t('common.done')} onPress={sheet.onClose} />}
    >
      <ChipChoice
        label={t('ride.vehicleType')}
        options={CUSTOM_TYPES.map((value) => ({ value, label: t(`common.customType.${value}`) }))}
        value={draft.customType ?? undefined}
        onChange={(customType) => draft.change({ customType })}
      />
      <NoteBox
        label={t('ride.customRequest')}
        hint={t('ride.customRequestHint')}
        value={draft.customRequest ?? ''}
        onChangeText={(customRequest) => draft.change({ customRequest })}
      />
    </Sheet>
  );
}

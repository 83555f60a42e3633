import { note } from '@dlt/domain/contract/values';
import { CUSTOM_TYPES } from '@dlt/domain/contract/vehicles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ChipChoice } from '@/components/Chip';
import { TextBox, type TextBoxProps } from '@/components/Form/TextBox';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { colours } from '@/constants/theme';
import type { RideDraft } from './useRideDraft';

/** A sheet gets new props a moment late, which would move the cursor, so this holds its own text. */
function NoteBox({ value, onChangeText, ...box }: TextBoxProps): ReactNode {
  const [typed, setTyped] = useState(value);
  return (
    <TextBox
      {...box}
      multiline
      maxLength={note.maxLength ?? undefined}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function CashAndNote({ draft }: { draft: RideDraft }): ReactNode {
  const { t } = useTranslation();
  const [writing, setWriting] = useState(false);
  const close = (): void => setWriting(false);
  const written = draft.note?.trim();

  return (
    <Row wrap style={{ marginVertical: -6 }}>
      <Icon name="cash-outline" size={20} />
      <Text size="small" weight="medium">
        {t('ride.cashOnly')}
      </Text>
      <Tappable
        aria-label={written ? `${t('ride.note')}: ${written}` : undefined}
        onPress={() => setWriting(true)}
        style={{ flex: 1, flexBasis: scalable(120) }}
      >
        <Row gap={6} justify="flex-end" style={{ paddingLeft: 12 }}>
          <Icon name="chatbubble-ellipses-outline" size={18} colour={colours.link} />
          <Text size="small" weight="semibold" tone="link" numberOfLines={1}>
            {written || t('ride.addNote')}
          </Text>
        </Row>
      </Tappable>
      <Sheet
        open={writing}
        onClose={close}
        title={t('ride.addNote')}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <NoteBox
          label={t('ride.note')}
          placeholder={t('places.pickups.noteExample')}
          value={draft.note ?? ''}
          onChangeText={(typed) => draft.change({ note: typed })}
        />
      </Sheet>
    </Row>
  );
}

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

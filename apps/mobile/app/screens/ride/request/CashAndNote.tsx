import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { scalable } from '@/components/Text/scalable';
import { colours } from '@/constants/theme';
import { NoteBox } from './NoteBox';
import type { RideDraft } from './useRideDraft';

export function CashAndNote({ draft }: { draft: RideDraft }): ReactNode {
  const { t } = useTranslation();
  const [writing, setWriting] = useState(false);
  const close = (): void => setWriting(false);
  const written = draft.note?.trim();

  return (
    <Row wrap style={{ marginVertical: -6 }}>
      <Icon name="cash-outline" size={20} />
      <Text size="small" weight="medium">
        {t('common.cashOnly')}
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

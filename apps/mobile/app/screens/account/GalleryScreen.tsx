import { RIDE_STATUSES } from '@dlt/domain/contract/trips';
import { TRANSMISSIONS, type Transmission } from '@dlt/domain/contract/vehicles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChipChoice } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Empty } from '@/components/Empty';
import { TextBox } from '@/components/Form/TextBox';
import { WhenBox } from '@/components/Form/WhenBox';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Shimmer } from '@/components/Shimmer';
import { StatusBadge } from '@/components/StatusBadge';
import { SwipeConfirm } from '@/components/SwipeConfirm';
import { SwitchRow } from '@/components/SwitchRow';

/** The shared components on one page, each labelled with its name. Development builds only. */
export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [date, setDate] = useState<string>();
  const [on, setOn] = useState(true);
  const [asking, setAsking] = useState(false);
  const [value, onChange] = useState<Transmission>('manual');
  const choice = {
    value,
    onChange,
    options: TRANSMISSIONS.map((option) => ({
      value: option,
      label: t(`common.transmission.${option}`),
    })),
  };

  return (
    <Screen title={t('shell.more.gallery')}>
      <Row wrap>
        <Button grow label="Banner" onPress={() => announce({ title: 'Banner', message: text })} />
        <Button grow variant="outlined" label="ConfirmSheet" onPress={() => setAsking(true)} />
      </Row>
      <SwipeConfirm label="SwipeConfirm" onConfirm={() => setOn(!on)} />
      <TextBox label="TextBox" value={text} onChangeText={setText} />
      <WhenBox label="WhenBox" mode="date" value={date} onChange={setDate} />
      <SwitchRow title="SwitchRow" value={on} onChange={setOn} />
      <Pill label="Pill" {...choice} />
      <ChipChoice label="ChipChoice" {...choice} />
      <Row wrap>
        {RIDE_STATUSES.map((status) => (
          <StatusBadge key={status} kind="ride" status={status} />
        ))}
      </Row>
      <Callout signal="warning" message="Callout" />
      <Shimmer rows={1} />
      <Empty icon="car-outline" message="Empty" />
      <ConfirmSheet
        danger
        open={asking}
        onClose={() => setAsking(false)}
        title="ConfirmSheet"
        reason="required"
        confirmLabel={t('common.remove')}
        onConfirm={(reason = '') => setText(reason)}
      />
    </Screen>
  );
}

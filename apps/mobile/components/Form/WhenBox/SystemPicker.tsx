import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

export interface SystemPickerProps {
  title: string;
  mode: 'date' | 'time';
  initial: Date;
  onPick: (picked: Date) => void;
  onClose: () => void;
}

/** iOS draws its wheels in place, so they get a sheet. */
export function SystemPicker({
  title,
  mode,
  initial,
  onPick,
  onClose,
}: SystemPickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [picked, setPicked] = useState(initial);

  function finish(): void {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={title}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <DateTimePicker
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        timeZoneName="UTC"
        minuteInterval={15}
        mode={mode}
        value={picked}
        onValueChange={(_event, date) => setPicked(date)}
      />
    </Sheet>
  );
}

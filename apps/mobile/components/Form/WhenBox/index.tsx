import { useState, type ReactNode } from 'react';
import type { Labelled } from '@/components/Form/Outline';
import { PickerBox } from '@/components/Form/PickerBox';
import { serverNow } from '@/config/serverClock';
import { useFormats } from '@/hooks/useFormats';
import { SystemPicker } from './SystemPicker';

export interface WhenBoxProps extends Labelled {
  /** A `date` is `YYYY-MM-DD`; a `time` is `HH:MM`, on a quarter hour. */
  mode: 'date' | 'time';
  value: string | undefined;
  onChange: (value: string) => void;
}

export function WhenBox({ mode, value, onChange, ...labelled }: WhenBoxProps): ReactNode {
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  // The picker works in UTC, so that the phone's own zone never shifts a wall-clock value.
  const initial = isDate
    ? new Date(value || serverNow())
    : new Date(`2000-01-01T${value || '09:00'}:00Z`);

  return (
    <>
      <PickerBox
        {...labelled}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        shown={value && isDate ? formats.date(value) : value}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SystemPicker
          title={labelled.label}
          mode={mode}
          initial={initial}
          onClose={() => setOpen(false)}
          onPick={(picked) =>
            onChange(
              isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16),
            )
          }
        />
      )}
    </>
  );
}

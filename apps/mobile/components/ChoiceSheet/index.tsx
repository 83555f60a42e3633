import type { ReactNode } from 'react';
import type { ChoiceProps } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet, type SheetProps } from '@/components/Sheet';

/** One of many, in a sheet that closes on the choice. */
export function ChoiceSheet<Value>({
  open,
  onClose,
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & Pick<SheetProps, 'open' | 'onClose'>): ReactNode {
  return (
    <Sheet open={open} onClose={onClose} title={label}>
      <Column gap={0} role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            accessory={
              <Icon name={option.value === value ? 'radio-button-on' : 'radio-button-off'} />
            }
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}

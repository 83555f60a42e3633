import { useState, type ReactNode } from 'react';
import type { Labelled } from '@/components/Form/Outline';
import { PickerBox } from '@/components/Form/PickerBox';
import { PlacePicker, type PlacePickerProps } from '@/components/PlacePicker';
import { nameOf } from '@/utils/places';

export interface PlaceBoxProps extends Labelled, Pick<PlacePickerProps, 'purpose' | 'value'> {
  onChange: PlacePickerProps['onPick'];
}

export function PlaceBox({ purpose, value, onChange, ...labelled }: PlaceBoxProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...labelled}
        icon={purpose === 'destination' ? 'flag-outline' : 'location-outline'}
        shown={value ? nameOf(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <PlacePicker
        open={open}
        onClose={() => setOpen(false)}
        title={labelled.label}
        purpose={purpose}
        value={value}
        onPick={onChange}
      />
    </>
  );
}

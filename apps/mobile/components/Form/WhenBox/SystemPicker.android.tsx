import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { SystemPickerProps } from './SystemPicker';

/** Android brings its own dialog. */
export function SystemPicker({ mode, initial, onPick, onClose }: SystemPickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      timeZoneName: 'UTC',
      minuteInterval: 15,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onPick(date);
        onClose();
      },
    }),
  );
  useEffect(() => open(), []);
  return null;
}

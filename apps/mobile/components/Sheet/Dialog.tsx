import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, View, type TextInput, type ViewProps } from 'react-native';
import { TextEntry } from '@/components/Form/textEntry';

export interface DialogProps extends ViewProps {
  label: string;
  onDismiss: () => void;
}

/** Holds the screen reader, answers Android's Back, and keeps fields above the keyboard. */
export function Dialog({ label, onDismiss, ...props }: DialogProps): ReactNode {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <TextEntry value={IN_SHEET}>
      <View
        {...props}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
      />
    </TextEntry>
  );
}

const IN_SHEET = { Input: BottomSheetTextInput as unknown as typeof TextInput };

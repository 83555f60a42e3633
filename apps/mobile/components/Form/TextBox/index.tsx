import { use, useState, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { entryStyle, Outline, type Labelled } from '@/components/Form/Outline';
import { TextEntry } from '@/components/Form/textEntry';
import { colours } from '@/constants/theme';

export interface TextBoxProps extends TextInputProps, Labelled {
  /** Stands inside the box, at the right. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  accessory,
  placeholder,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const entry = use(TextEntry);
  const [focused, setFocused] = useState(false);

  return (
    <Outline
      label={label}
      hint={hint}
      error={error}
      focused={focused}
      resting={!focused && !input.value}
    >
      <entry.Input
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholder={focused ? placeholder : undefined}
        placeholderTextColor={colours.faint}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          entryStyle,
          input.multiline && { minHeight: 76, paddingTop: 14, textAlignVertical: 'top' },
        ]}
      />
      {accessory}
    </Outline>
  );
}

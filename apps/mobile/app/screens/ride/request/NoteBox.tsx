import { note } from '@dlt/domain/contract/values';
import { useState, type ReactNode } from 'react';
import { TextBox, type TextBoxProps } from '@/components/Form/TextBox';

/** A sheet gets new props a moment late, which would move the cursor, so this holds its own text. */
export function NoteBox({ value, onChangeText, ...box }: TextBoxProps): ReactNode {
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

import { useState, type ReactNode } from 'react';
import { entryStyle, Outline } from '@/components/Form/Outline';
import type { WhenBoxProps } from './index';

const QUARTER_HOUR_SECONDS = 900;

export function WhenBox({ mode, value, onChange, ...labelled }: WhenBoxProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Outline {...labelled} focused={focused}>
      <input
        type={mode}
        // A last date keeps the year to four digits as it is typed.
        {...(mode === 'time' ? { step: QUARTER_HOUR_SECONDS } : { max: '2199-12-31' })}
        aria-label={labelled.label}
        aria-invalid={Boolean(labelled.error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...entryStyle, border: 0, background: 'none' }}
      />
    </Outline>
  );
}

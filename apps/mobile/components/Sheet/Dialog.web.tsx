import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DialogProps } from './Dialog';

const TAB_STOPS = 'input, textarea, button:not(:disabled), [tabindex="0"]';

/** Takes the keyboard's focus, keeps it inside, and hands it back. Escape closes. */
export function Dialog({ label, onDismiss, ...props }: DialogProps): ReactNode {
  const dialog = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    if (!dialog.current?.contains(opener)) dialog.current?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);

  function onKeyDown(event: KeyboardEvent<HTMLDivElement>): void {
    if (event.key === 'Escape') onDismiss();
    if (event.key !== 'Tab') return;
    const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(TAB_STOPS)];
    if (event.shiftKey) stops.reverse();
    if (event.target !== stops.at(-1) && event.target !== event.currentTarget) return;
    event.preventDefault();
    stops[0]?.focus();
  }

  return (
    <div
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onKeyDownCapture={onKeyDown}
      style={{ outline: 'none' }}
    >
      <View {...props} />
    </div>
  );
}

import type { KeyboardEvent } from 'react';
import type { TappableProps } from '.';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

// Arrows move without choosing, since a choice can close a sheet or take a driver online.
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, currentTarget: control } = event;
  const step = STEPS[key];
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (key === ' ') {
    event.preventDefault();
    if (!repeat) control.click();
  } else if (step && group) {
    event.preventDefault();
    const choices = [...group.querySelectorAll<HTMLElement>('[tabindex="0"]')];
    choices.at((choices.indexOf(control) + step) % choices.length)?.focus();
  }
}

/** React Native for Web answers the space bar on buttons alone, and the arrows nowhere. */
export const keyboardProps = ({ role = 'button' }: TappableProps): object =>
  role === 'button' ? {} : { onKeyDown };

// The package ships TypeScript source that fails a strict check, so this states the part we use.
import type { ReactNode } from 'react';

export interface ToastSlot<Props> {
  props: Props;
  hide: () => void;
}

export const Toast: { show: (options: { props: unknown }) => void; hide: () => void };

export default function ToastProvider<Props>(props: {
  config: { default: (slot: ToastSlot<Props>) => ReactNode };
  duration: number;
  topOffset: number;
  useModal: boolean;
  showProgressBar: boolean;
}): ReactNode;

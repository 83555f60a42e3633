import type { ReactNode } from 'react';

export function OfferWatcher(): ReactNode {
  return null;
}

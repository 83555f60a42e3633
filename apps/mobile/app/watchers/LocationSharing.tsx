import type { ReactNode } from 'react';

export function LocationSharing(): ReactNode {
  return null;
}

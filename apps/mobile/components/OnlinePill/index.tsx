import type { ReactNode } from 'react';

export function OnlinePill(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function PickupsScreen(): ReactNode {
  return <Screen title="Pickups" />;
}

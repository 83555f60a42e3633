import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CashScreen(): ReactNode {
  return <Screen title="Cash" />;
}

import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ServiceAreaScreen(): ReactNode {
  return <Screen title="ServiceArea" />;
}

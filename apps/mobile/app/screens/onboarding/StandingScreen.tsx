import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function StandingScreen(): ReactNode {
  return <Screen title="Standing" />;
}

import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function ApplyScreen(): ReactNode {
  return <Screen title="Apply" />;
}

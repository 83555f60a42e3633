import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function JobsScreen(): ReactNode {
  return <Screen title="Jobs" />;
}

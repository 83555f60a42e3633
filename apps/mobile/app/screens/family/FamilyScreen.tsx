import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function FamilyScreen(): ReactNode {
  return <Screen title="Family" />;
}

import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function TermsScreen(): ReactNode {
  return <Screen title="Terms" />;
}

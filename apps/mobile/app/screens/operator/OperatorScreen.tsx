import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function OperatorScreen(): ReactNode {
  return <Screen title="Operator" />;
}

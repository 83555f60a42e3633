import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function InstructorsScreen(): ReactNode {
  return <Screen title="Instructors" />;
}

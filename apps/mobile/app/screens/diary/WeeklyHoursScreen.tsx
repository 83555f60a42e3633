import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function WeeklyHoursScreen(): ReactNode {
  return <Screen title="WeeklyHours" />;
}

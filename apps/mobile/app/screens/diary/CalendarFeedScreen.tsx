import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CalendarFeedScreen(): ReactNode {
  return <Screen title="CalendarFeed" />;
}

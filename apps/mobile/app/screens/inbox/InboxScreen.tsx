import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function InboxScreen(): ReactNode {
  return <Screen title="Inbox" />;
}

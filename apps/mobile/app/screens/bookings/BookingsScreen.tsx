import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function BookingsScreen(): ReactNode {
  return <Screen title="Bookings" />;
}

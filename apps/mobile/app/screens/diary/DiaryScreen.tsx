import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function DiaryScreen(): ReactNode {
  return <Screen title="Diary" />;
}

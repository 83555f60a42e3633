import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function JobScreen(_props: StaticScreenProps<{ tripId: string }>): ReactNode {
  return <Screen title="Job" />;
}

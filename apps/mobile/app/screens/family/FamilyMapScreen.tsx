import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function FamilyMapScreen(_props: StaticScreenProps<{ linkId: string }>): ReactNode {
  return <Screen title="FamilyMap" />;
}

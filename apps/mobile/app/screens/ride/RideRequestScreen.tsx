import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function RideRequestScreen(
  _props: StaticScreenProps<{ retryOf?: string } | undefined>,
): ReactNode {
  return <Screen title="RideRequest" />;
}

import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

export function Backing(props: ViewProps): ReactNode {
  return <BlurView {...props} tint="systemChromeMaterialLight" intensity={100} />;
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { colours } from '@/constants/theme';

export function Backing({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[style, { backgroundColor: colours.paper }]} />;
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface PageProps extends ViewProps {
  title: string;
}

/** A phone's navigator tells the screen reader of a new screen by itself. */
export function Page({ title: _title, ...props }: PageProps): ReactNode {
  return <View {...props} />;
}

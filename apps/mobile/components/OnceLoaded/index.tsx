import type { ReactNode } from 'react';
import { Loaded, visibleData, type Query } from '@/components/Loaded';
import { Screen, type ScreenProps } from '@/components/Screen';

interface OnceLoadedProps<Data> extends Pick<ScreenProps, 'title' | 'wide'> {
  query: Query<Data>;
  /** Draws a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Stands in for a screen that cannot be drawn until its data has come. */
export function OnceLoaded<Data>({ query, children, ...screen }: OnceLoadedProps<Data>): ReactNode {
  const data = visibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screen}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { SurfaceProps } from './scene';

/** MapLibre is large, so it loads with the first map and not with the app. */
export function Surface(props: SurfaceProps): ReactNode {
  const [loaded, setLoaded] = useState<typeof import('./browser/BrowserMap')>();
  const fail = useEffectEvent(() => props.onEvent({ type: 'failed' }));
  useEffect(() => {
    import('./browser/BrowserMap').then(setLoaded, () => fail());
  }, []);
  return loaded && <loaded.BrowserMap {...props} />;
}

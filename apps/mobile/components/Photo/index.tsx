import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { API_URL } from '@/config/apiUrl';
import { session, whenSessionEnds } from '@/config/session';
import { useObservable } from '@/hooks/useObservable';

interface PhotoProps extends Omit<ImageProps, 'source'> {
  /** The server's path for it, such as `/uploads/ID`. */
  path: string;
  alt: string;
}

whenSessionEnds(() => Image.clearMemoryCache());

/** An uploaded photo. It is private, so it is fetched with the token and never cached on disk. */
export function Photo({ path, alt, ...image }: PhotoProps): ReactNode {
  const token = useObservable(session)?.token;
  const source = useMemo(
    () => ({ uri: API_URL + path, headers: { Authorization: `Bearer ${token}` } }),
    [path, token],
  );
  return <Image {...image} source={source} accessibilityLabel={alt} cachePolicy="memory" />;
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTypeface } from '@/hooks/useTypeface';
import type { PageMessage, Scene } from '../scene';
import { Surface } from '../Surface';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage: (message: string) => void };
  }
  interface DocumentEventMap {
    /** Android's web view posts to the document, which no other site can do. */
    message: MessageEvent<string>;
  }
}

const tellHost = (message: PageMessage): void =>
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));

/** The page that a phone's web view shows. It has no session, and draws the scenes posted to it. */
export function MapPage(): ReactNode {
  const hasTypeface = useTypeface();
  const [scene, setScene] = useState<Scene>();

  useEffect(() => {
    const draw = ({ data }: MessageEvent<string>): void => setScene(JSON.parse(data) as Scene);
    document.addEventListener('message', draw);
    tellHost({ type: 'listening' });
    return () => document.removeEventListener('message', draw);
  }, []);

  return scene && hasTypeface && <Surface scene={scene} onEvent={tellHost} />;
}

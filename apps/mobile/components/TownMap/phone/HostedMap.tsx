import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { API_URL } from '@/config/apiUrl';
import { palette } from '../palette';
import { MAP_PAGE_PATH, type PageMessage, type SurfaceProps } from '../scene';

const PAGE = { uri: API_URL + MAP_PAGE_PATH };

/** Our browser map in a web view. Scenes go in as messages, and events come out. */
export function HostedMap({ scene, onEvent }: SurfaceProps): ReactNode {
  const view = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);
  const json = JSON.stringify(scene);
  const fail = (): void => onEvent({ type: 'failed' });

  useEffect(() => {
    view.current?.postMessage(json);
  }, [json]);

  function onMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = JSON.parse(nativeEvent.data) as PageMessage;
    if (message.type === 'listening') view.current?.postMessage(json);
    else onEvent(message);
  }

  return (
    <WebView
      key={restarts}
      ref={view}
      source={PAGE}
      onMessage={onMessage}
      onError={fail}
      onHttpError={fail}
      // Android ends a web view's process when memory is short, and that view cannot be used again.
      onRenderProcessGone={({ nativeEvent }) =>
        nativeEvent.didCrash ? fail() : setRestarts(restarts + 1)
      }
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      containerStyle={StyleSheet.absoluteFill}
      style={{ backgroundColor: palette.ground }}
    />
  );
}

import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { serverReachable } from '@/config/http';
import { whenSessionEnds } from '@/config/session';
import { createStore } from '.';

export function AccountStore({
  accountId,
  children,
}: PropsWithChildren<{ accountId: string }>): ReactNode {
  const [store] = useState(() => createStore(accountId));
  const [persistor] = useState(() => persistStore(store));

  useEffect(
    () =>
      whenSessionEnds(async () => {
        persistor.pause();
        await persistor.flush();
      }),
    [persistor],
  );

  // What is on screen is fetched again when the app or the server comes back.
  useEffect(
    () =>
      setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
        const appState = AppState.addEventListener('change', (state) =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        const stopWatching = serverReachable.subscribe(() =>
          dispatch(serverReachable.get() ? onOnline() : onOffline()),
        );
        return () => {
          appState.remove();
          stopWatching();
        };
      }),
    [store],
  );

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}

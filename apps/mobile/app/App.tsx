import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banners } from '@/components/Banner';
import { watchConnection } from '@/config/connection';
import { loadSession, session } from '@/config/session';
import { onAppStateChange } from '@/device/foreground';
import { useObservable } from '@/hooks/useObservable';
import { useTypeface } from '@/hooks/useTypeface';
import { AccountStore } from '@/store/AccountStore';
import { SignInScreen } from './screens/account/SignInScreen';
import { SignedIn } from './SignedIn';

void SplashScreen.preventAutoHideAsync();

/** A locked phone's vault cannot be read, so each return to the foreground tries again. */
function restoreSession(): () => void {
  const restore = (): void => void loadSession().catch(() => {});
  restore();
  return onAppStateChange(restore);
}

export function App(): ReactNode {
  const hasTypeface = useTypeface();
  const current = useObservable(session);
  const ready = hasTypeface && current !== undefined;

  useEffect(() => restoreSession(), []);
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {current ? (
          <AccountStore key={current.token} accountId={current.accountId}>
            <SignedIn />
          </AccountStore>
        ) : (
          <SignInScreen />
        )}
        <Banners />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

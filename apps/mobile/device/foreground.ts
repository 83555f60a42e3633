import { AppState } from 'react-native';

/** iOS is "inactive" under its own dialogs and in the app switcher, where the app is still in view. */
export const isInForeground = (): boolean =>
  AppState.currentState === 'active' || AppState.currentState === 'inactive';

/** Returns the function that stops listening. */
export function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

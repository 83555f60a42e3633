import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes the screen. One that was opened by a link has nothing under it, so the tabs take its place. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('Tabs')),
    [navigation],
  );
}

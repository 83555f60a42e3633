import AsyncStorage from '@react-native-async-storage/async-storage';

/** What the device keeps for an account. Each key holds the account's id, for sign-out to find. */
export const accountStorage: Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
> = AsyncStorage;

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const WRITTEN_BY_THIS_INSTALL = 'sessionWritten';

// Background pings read the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault = {
  /** Throws until the phone has been unlocked once since it started. */
  async read(): Promise<string | null> {
    // iOS keeps the keychain when an app is removed, and a reinstall must start signed out.
    if (!(await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL))) await sessionVault.clear();
    return SecureStore.getItemAsync(KEY, options);
  },
  async write(value: string): Promise<void> {
    await SecureStore.setItemAsync(KEY, value, options);
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
  },
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};

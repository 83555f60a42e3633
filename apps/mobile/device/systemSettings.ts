import { Linking } from 'react-native';

/** Opens this app's page in the system's settings, where the platform lets an app do so. */
export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();

import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { i18n } from '@/config/i18n';
import { colours } from '@/constants/theme';
import { fixOf, PING_INTERVAL, type Locator } from './shared';

export const LOCATION_TASK = 'share-position';

const accuracy = Location.Accuracy.High;

export const locator: Locator = {
  async access() {
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
    return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
  },

  // Android's quick settings switch location on and off while the app stays in view.
  onAccessChange(listener) {
    const focus = Platform.OS === 'android' ? AppState.addEventListener('focus', listener) : null;
    return () => focus?.remove();
  },

  async ask() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    // Android offers to switch location on, and rejects on a no. iOS ignores the call.
    if (granted && !(await Location.hasServicesEnabledAsync()))
      await Location.enableNetworkProviderAsync().catch(() => {});
  },

  askForAlways: () => Location.requestBackgroundPermissionsAsync(),

  currentFix: () =>
    Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }).then(fixOf),

  startUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK, {
      accuracy,
      timeInterval: PING_INTERVAL,
      // The defaults of these two would silence a parked car.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('location.service.title'),
        notificationBody: i18n.t('location.service.body'),
        notificationColor: colours.accentDeep,
      },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    }
  },
};

import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'example.drivinglessonstaxi';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

const WHILE_OPEN = 'Your position sets your pickup, and is shown only to the people you choose.';
const ALWAYS =
  'While you are online, on a job or sharing with family, your position keeps updating with the app closed.';

const config: ExpoConfig = {
  name: 'Driving Lessons Taxi',
  slug: 'driving-lessons-taxi',
  scheme: 'drivinglessonstaxi',
  version: '0.1.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: [
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, Android may hold a scheduled reminder back by up to an hour.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#3FE9DB',
    },
  },
  web: {
    output: 'single',
    favicon: './assets/icon.png',
    description: 'Book a taxi or a driving lesson, and watch the car come.',
    // The browser's bar continues the app's white title bar.
    themeColor: '#FFFFFF',
  },
  // The server's own routes take the root.
  experiments: { baseUrl: '/app' },
  extra: { apiUrl: process.env.API_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: '#03A093' }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose the photos of your documents, your car and yourself.',
        cameraPermission: 'Take the photos of your documents, your car and yourself.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHILE_OPEN,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

export default config;

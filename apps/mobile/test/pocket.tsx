import { EventEmitter } from 'node:events';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { http } from '@/config/http';
import { beginSession, endSession } from '@/config/session';
import '@/device/backgroundTasks';
import { locationAccess } from '@/device/location/access';
import { AccountStore } from '@/store/AccountStore';
import { useGetMeQuery, useGetRegionQuery } from '@/store/account';

// A signed-in phone whose system services and server are stand-ins, on a fake clock.

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager');
jest.mock('expo-background-task');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelAllScheduledNotificationsAsync: async () => mockTray.scheduled.clear(),
  cancelScheduledNotificationAsync: async (id) => mockTray.scheduled.delete(id),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: async () => mockTray.shown.splice(0),
  getAllScheduledNotificationsAsync: async () => [...mockTray.scheduled.values()],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) =>
    request.trigger.date
      ? mockTray.scheduled.set(request.identifier, request)
      : mockTray.shown.push(request),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
}));

const mockTray = { shown: [], scheduled: new Map() };
const tasks = Object.fromEntries(defineTask.mock.calls);
const appState = new EventEmitter();

export const NOW = Date.parse('2027-01-11T06:00:00Z');

export const fixAged = (seconds, latitude = 51.58) => ({
  coords: { latitude, longitude: -3, heading: 90, accuracy: 8 },
  timestamp: Date.now() - seconds * 1000,
});

export const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lets replies, and the renders and requests that follow from them, run their course. */
async function settle() {
  for (let turn = 0; turn < 5; turn++) await pass(20);
}

/** `replies` holds an answer for each path. A path without one cannot be reached. */
export const server = {
  replies: {},
  requests: [],
  polls: [],
  aheadOfPhone: 0,
  sent: (path) =>
    server.requests.filter(({ url }) => url === path).map(({ data }) => data && JSON.parse(data)),
  async change(replies) {
    Object.assign(server.replies, replies);
    server.polls.splice(0).forEach((wake) => wake());
    await settle();
  },
};

http.defaults.adapter = async (config) => {
  server.requests.push(config);
  if (config.url.includes('wait=')) await new Promise((wake) => server.polls.push(wake));
  const data = server.replies[config.url] ?? server.replies[config.url.split('?')[0]];
  if (!data) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const headers = { 'x-server-time': new Date(Date.now() + server.aheadOfPhone).toISOString() };
  return { status: 200, data, headers, config };
};

export const MY_BOOKINGS = '/trips?when=upcoming&side=customer';
export const MY_JOBS = '/trips?when=upcoming&side=provider';

function OnceLoaded(props) {
  const loaded = [useGetMeQuery(), useGetRegionQuery()].every(({ data }) => data);
  return loaded && <NavigationContainer {...props} />;
}

export const phone = {
  tray: mockTray,
  deliver: (...locations) => phone.runTask('share-position', { data: { locations } }),
  runTask: (name, body = {}) => act(() => tasks[name](body)),
  async open(watcher, linking) {
    render(
      <AccountStore accountId="me">
        <OnceLoaded linking={linking}>{watcher}</OnceLoaded>
      </AccountStore>,
    );
    await settle();
  },
  async moveTo(state) {
    AppState.currentState = state;
    await phone.emit('change', state);
  },
  async emit(...event) {
    act(() => void appState.emit(...event));
    await settle();
  },
};

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    appState.on(event, listener);
    return { remove: () => appState.off(event, listener) };
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockImplementation(async () => fixAged(0));
  for (const [change, started] of [
    [Location.startLocationUpdatesAsync, true],
    [Location.stopLocationUpdatesAsync, false],
  ]) {
    change.mockImplementation(async () => (phone.updatesRunning = started));
  }
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => phone.updatesRunning);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  SecureStore.setItemAsync.mockImplementation(async (_, value) => {
    SecureStore.getItemAsync.mockResolvedValue(value);
  });

  phone.updatesRunning = false;
  Object.assign(server, { requests: [], polls: [], aheadOfPhone: 0 });
  server.replies = {
    '/me': { id: 'me', providerKind: 'driver' },
    '/me/preferences': { language: 'en', mutedTopics: [] },
    '/me/provider': { online: false },
    '/region': { timeZone: 'Europe/London', currency: 'GBP', country: 'GB' },
    '/trips': { items: [] },
    '/family-links': { items: [] },
    '/notifications': { items: [], unread: 0, cursor: '0' },
    '/notifications/read': {},
    '/pings': { accepted: true, unread: 0 },
  };
  await beginSession({ token: 'token', accountId: 'me' });
});

afterEach(async () => {
  await act(endSession);
  locationAccess.set(undefined);
});

import { HOUR, MINUTE, SECOND } from '@dlt/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fixAged, MY_BOOKINGS, NOW, pass, phone, server } from '@/test/pocket';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { announce } from '@/components/Banner';
import { endSession } from '@/config/session';
import { InboxWatcher } from './InboxWatcher';

jest.mock('@/components/Banner');

const notice = (title, more) => ({
  id: title,
  title,
  type: 'ride_arrived',
  link: '/tracking/1',
  ...more,
});
const inbox = (...items) => ({
  '/notifications': { items, unread: items.length, cursor: `${items.length}` },
  '/pings': { accepted: true, unread: items.length },
});
const lessonIn = (hours, status = 'confirmed') => ({
  [MY_BOOKINGS]: {
    items: [{ id: '1', kind: 'lesson', status, start: new Date(NOW + hours * HOUR).toISOString() }],
  },
});

const banners = () => announce.mock.calls.map(([{ title }]) => title);
const shown = () => phone.tray.shown.map(({ content }) => content.title);
const scheduledIn = (unit) =>
  [...phone.tray.scheduled.values()].map(({ content, trigger }) => [
    content.title,
    Math.round((trigger.date - NOW) / unit),
  ]);

test('news is a banner in the foreground and a system notification behind it, each once', async () => {
  const [old, muted, first, second] = [
    notice('old'),
    notice('muted', { silent: true }),
    notice('first'),
    notice('second'),
  ];
  await server.change(inbox(old));
  await phone.open(<InboxWatcher />);

  await server.change(inbox(first, muted, old));
  await phone.moveTo('background');
  await server.change(inbox(first, second, muted, old));
  await phone.runTask('check-inbox');
  await phone.moveTo('active');

  expect(banners()).toEqual(['first']);
  expect(shown()).toEqual(['second']);
});

test("with no screen open, a ping's reply brings the news, and costs nothing when there is none", async () => {
  await phone.moveTo('background');
  await phone.runTask('check-inbox');
  await server.change(inbox(notice('New ride offer')));
  server.requests = [];

  for (let count = 0; count < 3; count++) {
    await phone.deliver(fixAged(0));
    await pass(5 * SECOND);
  }

  expect(shown()).toEqual(['New ride offer']);
  expect(server.sent('/notifications')).toHaveLength(1);
});

test('reminders follow a lesson as it is moved and cancelled, with the app open or closed', async () => {
  await server.change(lessonIn(30));
  await phone.open(<InboxWatcher />);
  expect(scheduledIn(HOUR)).toEqual([
    ['Driving lesson tomorrow', 6],
    ['Driving lesson in an hour', 29],
  ]);

  await server.change({ ...lessonIn(5), ...inbox(notice('Lesson confirmed', { tripId: '1' })) });
  expect(scheduledIn(HOUR)).toEqual([['Driving lesson in an hour', 4]]);

  await server.change({ [MY_BOOKINGS]: { items: [] } });
  await phone.runTask('check-inbox');
  expect(scheduledIn(HOUR)).toEqual([]);
});

test("reminders go by the server's clock, and are not set while muted", async () => {
  server.aheadOfPhone = 2 * HOUR;
  await server.change(lessonIn(5));
  await phone.runTask('check-inbox');
  expect(scheduledIn(HOUR)).toEqual([['Driving lesson in an hour', 2]]);

  await server.change({ '/me/preferences': { language: 'en', mutedTopics: ['reminders'] } });
  await phone.runTask('check-inbox');
  expect(scheduledIn(HOUR)).toEqual([]);
});

test('leaving the app with a car on its way schedules a word for its ETA, until return or arrival', async () => {
  const car = '/trips/1/provider-location';
  await server.change({ ...lessonIn(0.5, 'en_route'), [car]: { etaMin: 7, cursor: 'a' } });
  await phone.open(<InboxWatcher />);

  await phone.moveTo('background');
  expect(scheduledIn(MINUTE)).toEqual([['Your instructor should be arriving', 7]]);
  await phone.moveTo('active');
  expect(scheduledIn(MINUTE)).toEqual([]);

  await phone.moveTo('background');
  await server.change({ [car]: { etaMin: null, cursor: 'b' } });
  expect(scheduledIn(MINUTE)).toEqual([]);
});

test('the tap that launched the app opens its link and marks it as read', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { id: 'tapped', link: '/tracking/1' } } } },
  });
  const Stack = createNativeStackNavigator();
  const [Home, Tracking] = [jest.fn(), jest.fn()];
  await phone.open(
    <Stack.Navigator
      layout={({ children }) => (
        <>
          {children}
          <InboxWatcher />
        </>
      )}
    >
      <Stack.Screen name="Home">{Home}</Stack.Screen>
      <Stack.Screen name="Tracking">{Tracking}</Stack.Screen>
    </Stack.Navigator>,
    {
      prefixes: [],
      getInitialURL: () => null,
      subscribe: () => {},
      config: { path: 'app', screens: { Tracking: 'tracking/:tripId' } },
    },
  );

  expect(Tracking.mock.lastCall).toMatchObject([{ route: { params: { tripId: '1' } } }]);
  expect(server.sent('/notifications/read')).toEqual([{ ids: ['tapped'] }]);
});

test('permission is asked for once, and without it news waits as a banner', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await phone.open(<InboxWatcher />);
  await phone.moveTo('background');
  await server.change(inbox(notice('Arrived')));
  await phone.moveTo('active');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(banners()).toEqual(['Arrived']);
});

test('signing out leaves nothing shown, scheduled, stored or running, even with no screen open', async () => {
  await AsyncStorage.setItem('persist:me', '{}');
  await phone.moveTo('background');
  await phone.runTask('check-inbox');
  await server.change({ ...lessonIn(5), ...inbox(notice('Lesson confirmed')) });
  await phone.runTask('check-inbox');
  expect([shown().length, scheduledIn(HOUR).length]).toEqual([1, 1]);

  await endSession();

  expect([shown(), scheduledIn(HOUR)]).toEqual([[], []]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['sessionWritten']);
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('check-inbox');
});

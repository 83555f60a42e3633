import { SECOND } from '@dlt/domain/time';
import { fixAged, pass, phone, server } from '@/test/pocket';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { endSession, session } from '@/config/session';
import { pingProblem, startPinging } from './pinger';

const latitudesSent = () => server.sent('/pings').map(({ lat }) => lat);

test.each([
  ['60 fixes in a minute, as iOS delivers them, make 12 pings', 60, SECOND],
  ['fixes that come a little early, as on Android, are all sent', 12, 4.8 * SECOND],
])('%s', async (_, fixes, gap) => {
  for (let count = 0; count < fixes; count++) {
    await phone.deliver(fixAged(0));
    await pass(gap);
  }
  expect(server.sent('/pings')).toHaveLength(12);
});

test('of a batch only the newest fix is sent', async () => {
  await phone.deliver(fixAged(180, 51.1), fixAged(2, 51.3), fixAged(90, 51.2));

  expect(server.sent('/pings')).toEqual([
    { lat: 51.3, lon: -3, heading: 90, accuracy: 8, at: '2027-01-11T05:59:58.000Z' },
  ]);
});

test('a stale fix, or a task with no data, sends nothing', async () => {
  await phone.deliver(fixAged(16));
  await phone.runTask('share-position', { error: { message: 'No signal' } });

  expect(latitudesSent()).toEqual([]);
});

test('a locked phone drops the ping, and stays signed in', async () => {
  session.set(undefined);
  phone.updatesRunning = true;
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await phone.deliver(fixAged(0, 51.1));
  await pass(5 * SECOND);
  await phone.deliver(fixAged(0, 51.2));

  expect(latitudesSent()).toEqual([51.2]);
  expect(session.get()).toMatchObject({ token: 'token' });
  expect(phone.updatesRunning).toBe(true);
});

test('a ping that fails is never sent again', async () => {
  await server.change({ '/pings': null });
  await phone.deliver(fixAged(0, 51.1));
  await server.change({ '/pings': { accepted: true, unread: 0 } });
  await pass(60 * SECOND);
  await phone.deliver(fixAged(0, 51.2));

  expect(latitudesSent()).toEqual([51.1, 51.2]);
});

test('the phone is asked for a fix only while its updates have stopped coming', async () => {
  startPinging();
  Location.getCurrentPositionAsync.mockClear();
  for (let count = 0; count < 4; count++) {
    await phone.deliver(fixAged(0));
    await pass(5 * SECOND);
  }
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();

  server.requests = [];
  await pass(15 * SECOND);
  expect(server.sent('/pings')).toHaveLength(3);

  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unavailable'));
  await pass(5 * SECOND);
  expect(pingProblem.get()).toBe('no_fix');
});

test('in a pocket, the phone stops when the server says that nobody is watching', async () => {
  startPinging();
  await phone.moveTo('background');
  await server.change({ '/pings': { accepted: false, reason: 'not_sharing', unread: 0 } });
  await pass(60 * SECOND);

  expect(server.sent('/pings')).toHaveLength(2);
  expect(phone.updatesRunning).toBe(false);
});

test('signing out stops the updates and the pings', async () => {
  startPinging();
  await pass(SECOND);
  await endSession();
  await pass(60 * SECOND);

  expect(server.sent('/pings')).toHaveLength(1);
  expect(phone.updatesRunning).toBe(false);
});

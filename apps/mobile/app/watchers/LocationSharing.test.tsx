import { SECOND } from '@dlt/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { MY_BOOKINGS, MY_JOBS, pass, phone, server } from '@/test/pocket';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { askForLocation } from '@/device/location/access';
import { LocationHelp } from '@/components/LocationHelp';
import { LocationSharing } from './LocationSharing';

const one = (record) => ({ items: [{ id: 'one', ...record }] });
const linkedAs = (side) => ({ '/family-links': one({ side, status: 'accepted', sharing: true }) });
const online = { '/me/provider': { online: true } };

test.each([
  ['online', true, online],
  ['offline but on a job', true, { [MY_JOBS]: one({ status: 'en_route' }) }],
  ['booked for later', false, { [MY_JOBS]: one({ status: 'confirmed' }) }],
  ['sharing with family', true, linkedAs('owner')],
  ['only watching family', false, linkedAs('viewer')],
  [
    'visible until pickup',
    true,
    { [MY_BOOKINGS]: one({ status: 'arrived', customerVisible: true }) },
  ],
  ['picked up', false, { [MY_BOOKINGS]: one({ status: 'on_trip', customerVisible: true }) }],
  ['waiting unseen', false, { [MY_BOOKINGS]: one({ status: 'arriving', customerVisible: false }) }],
])('someone who is %s pings: %s', async (_, pings, replies) => {
  await server.change(replies);
  await phone.open(<LocationSharing />);
  await pass(10 * SECOND);

  expect(phone.updatesRunning).toBe(pings);
  expect(server.sent('/pings')).toHaveLength(pings ? 3 : 0);
});

test('updates keep a parked car alive, and start again on each return, never in the background', async () => {
  await server.change(online);
  await phone.open(<LocationSharing />);
  await phone.moveTo('background');
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      'share-position',
      {
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: {},
      },
    ],
  ]);

  await phone.moveTo('active');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

test("opening the app with no connection leaves a job's updates running", async () => {
  phone.updatesRunning = true;
  await server.change({ '/trips': null });
  await phone.open(<LocationSharing />);

  expect(phone.updatesRunning).toBe(true);
});

test('foreground access is enough to start, and background access is then offered', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  await server.change(online);
  await phone.open(<LocationSharing />);
  expect(phone.updatesRunning).toBe(true);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Allow all the time'));
  await pass(SECOND);
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['Location is not allowed', true, { granted: false, status: 'denied' }],
  ['Precise location is off', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['Precise location is off', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['Location is switched off on this phone', false, { granted: true }],
])('"%s" sends nothing, and leads to the settings', async (words, servicesOn, permission) => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  Location.hasServicesEnabledAsync.mockResolvedValue(servicesOn);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  await server.change(online);
  await phone.open(
    <>
      <LocationSharing />
      <LocationHelp purpose="work" />
    </>,
  );

  expect(screen.getByText(words)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(server.sent('/pings')).toEqual([]);
});

if (Platform.OS === 'android')
  describe('with location switched off', () => {
    const switchOn = async () => void Location.hasServicesEnabledAsync.mockResolvedValue(true);

    beforeEach(async () => {
      Location.hasServicesEnabledAsync.mockResolvedValue(false);
      await server.change({ '/me/provider': { online: true } });
      await phone.open(<LocationSharing />);
      expect(phone.updatesRunning).toBe(false);
    });

    test('pings start once it is switched on in the quick settings', async () => {
      await switchOn();
      await phone.emit('focus');
      expect(phone.updatesRunning).toBe(true);
    });

    test("asking for it brings up the system's own switch", async () => {
      Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
      Location.enableNetworkProviderAsync.mockImplementationOnce(switchOn);
      expect(await act(askForLocation)).toBe('always');
    });
  });

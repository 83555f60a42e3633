import { CENTRE, layOut } from '@/test/maps';
import { pass, phone, server } from '@/test/pocket';
import { SECOND } from '@dlt/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as ProviderCard from '@/components/ProviderCard';
import * as Screen from '@/components/Screen';
import { GLIDE } from '@/components/TownMap/scene';
import { TrackingScreen } from './TrackingScreen';

const TRIP = '/trips/ride';
const FEED = '/trips/ride/provider-location';

const place = { ...CENTRE, label: 'High Street', address: 'High Street' };
const ride = {
  id: 'ride',
  kind: 'ride',
  side: 'customer',
  status: 'arriving',
  pickup: place,
  destination: place,
  fareEstimate: 7,
  provider: {
    name: 'Sample Driver',
    phone: '+44 (0)7700 900-123',
    ratingCount: 0,
    vehicle: { colour: 'Blue', make: 'Toyota', model: 'Yaris', plate: 'SA11 MPL' },
  },
};

const feed = (lat, more) => ({
  status: 'arriving',
  position: { lat, lon: CENTRE.lon, heading: 180, ageSeconds: 0 },
  etaMin: 4,
  cursor: String(lat),
  ...more,
});
const carLatitude = () => screen.getAllByTestId('marker')[0].props.coordinate.latitude;

const redraws = [jest.spyOn(Screen, 'Screen'), jest.spyOn(ProviderCard, 'ProviderCard')];
const redrawCounts = () => redraws.map(({ mock }) => mock.calls.length);

beforeEach(async () => {
  Object.assign(server.replies, { [TRIP]: ride, [FEED]: feed(51.59) });
  await phone.open(<TrackingScreen route={{ params: { tripId: 'ride' } }} />);
  layOut('map-stage');
  layOut('map');
  fireEvent(screen.getByTestId('system-map'), 'mapReady');
  await server.change({});
});

test('a ping redraws the marker and the ETA, and only a new status redraws the screen', async () => {
  const before = redrawCounts();
  for (const lat of [51.589, 51.588, 51.587])
    await server.change({ [FEED]: feed(lat, { etaMin: 3 }) });
  await pass(GLIDE);
  expect(carLatitude()).toBe(51.587);
  expect(screen.getByLabelText('3 min away')).toBeOnTheScreen();
  expect(redrawCounts()).toEqual(before);

  const arrived = { status: 'arrived' };
  await server.change({ [TRIP]: { ...ride, ...arrived }, [FEED]: feed(51.58, arrived) });
  expect(screen.getByText('Your car is here')).toBeOnTheScreen();
  expect(redrawCounts()).not.toEqual(before);
});

test('with the server gone the car stays and ages, and tracking resumes when it is back', async () => {
  await server.change({ [FEED]: undefined });
  await pass(29 * SECOND);
  expect(screen.queryByText(/^Last seen/)).toBeNull();
  await pass(6 * SECOND);
  expect(screen.getByText('Last seen 35 s ago')).toBeOnTheScreen();
  expect(carLatitude()).toBe(51.59);

  await server.change({ [FEED]: feed(51.585) });
  await pass(GLIDE);
  expect(screen.queryByText(/^Last seen/)).toBeNull();
  expect(carLatitude()).toBe(51.585);
});

test('Call dials the number however it was typed', () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(screen.getByText('Call'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
});

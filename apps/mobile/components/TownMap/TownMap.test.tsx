import { build, CENTRE, commands, layOut } from '@/test/maps';
import { pass, phone } from '@/test/pocket';
import { isWithin, offsetBy } from '@dlt/domain/geo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { serverReachable } from '@/config/http';
import { useObservable } from '@/hooks/useObservable';
import { observable } from '@/utils/observable';
import { MapCover, TownMap } from '.';
import { GLIDE } from './scene';

const isAndroid = Platform.OS === 'android';
const car = observable(null);
const at = (northKm, eastKm, heading = null) => ({ ...offsetBy(CENTRE, northKm, eastKm), heading });
const driveTo = (fix) => act(() => car.set(fix));
const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const systemMap = () => screen.getByTestId('system-map');
const carMarker = () => screen.getAllByTestId('marker')[0];

function Following() {
  return (
    <MapCover value={300}>
      <TownMap label="Map" car={useObservable(car)} pins={[{ kind: 'pickup', point: CENTRE }]} />
    </MapCover>
  );
}

async function mountMap() {
  car.set(at(2, 0, 350));
  await phone.open(<Following />);
  layOut('map');
}

async function openMap() {
  await mountMap();
  fireEvent(systemMap(), 'mapReady');
}

function isInFrame(point) {
  const [[southWest, northEast]] = commands.fitToCoordinates.mock.lastCall;
  const { latitude: south, longitude: west } = southWest;
  return isWithin(point, { south, west, north: northEast.latitude, east: northEast.longitude });
}

test('a map that is not ready is neither padded nor asked to glide a marker', async () => {
  await mountMap();
  driveTo(at(1.9, 0));
  expect(systemMap().props.mapPadding).toBeUndefined();
  expect(commands.animateMarkerToCoordinate).not.toHaveBeenCalled();
});

test('the marker reaches each new fix although the native animation does nothing', async () => {
  await openMap();
  driveTo(at(1.9, 0));
  expect(commands.animateMarkerToCoordinate).toHaveBeenCalledWith(coordinateOf(at(1.9, 0)), GLIDE);
  expect(carMarker().props).toMatchObject({
    coordinate: coordinateOf(at(2, 0)),
    tracksViewChanges: false,
  });

  await pass(GLIDE / 2);
  driveTo(at(1.8, 0));
  expect(carMarker().props.coordinate).toEqual(coordinateOf(at(1.9, 0)));
  await pass(GLIDE);
  expect(carMarker().props.coordinate).toEqual(coordinateOf(at(1.8, 0)));
});

test('the car turns the short way, faces where it drives, and does not spin when parked', async () => {
  async function angleAfter(fix) {
    driveTo(fix);
    await pass(GLIDE);
    const view = carMarker().find(({ type, props }) => type === 'View' && props.jestAnimatedStyle);
    const viewAngle = parseFloat(getAnimatedStyle(view).transform[0].rotate);
    return Math.round(isAndroid ? carMarker().props.rotation : viewAngle);
  }
  await openMap();
  expect(await angleAfter(at(2.1, 0, 10))).toBe(370);
  expect(await angleAfter(at(2.1, 0.1))).toBe(450);
  expect(await angleAfter(at(2.1, 0.097))).toBe(450);
});

test('the camera keeps the car and the pin above the sheet, and moves only when it must', async () => {
  await openMap();
  expect(systemMap().props.mapPadding.bottom).toBe(300);

  for (let ping = 40; ping >= 0; ping--) {
    driveTo(at(ping / 20, 0));
    expect([car.get(), CENTRE].map(isInFrame)).toEqual([true, true]);
  }
  expect(isInFrame(at(1, 0))).toBe(false);
  expect(commands.fitToCoordinates.mock.calls.length).toBeLessThan(6);
});

test('a user who has panned is left alone until they recentre', async () => {
  await openMap();
  fireEvent(systemMap(), 'panDrag');
  driveTo(at(3, 3));
  expect(isInFrame(at(3, 3))).toBe(false);

  fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));
  expect(isInFrame(at(3, 3))).toBe(true);
});

describe('with no Android maps key', () => {
  beforeEach(async () => {
    build.hasAndroidMapsKey = false;
    await mountMap();
  });

  test('only iOS mounts the system map', () => {
    expect(screen.queryAllByTestId('system-map')).toHaveLength(isAndroid ? 0 : 1);
    expect(screen.queryAllByTestId('web-view')).toHaveLength(isAndroid ? 1 : 0);
  });

  if (isAndroid) {
    const webView = () => screen.getByTestId('web-view');
    const pageSays = (message) =>
      fireEvent(webView(), 'message', { nativeEvent: { data: JSON.stringify(message) } });
    const sent = () => JSON.parse(commands.postMessage.mock.lastCall[0]);

    test('the hosted page is driven by messages', () => {
      expect(webView().props.source).toEqual({ uri: 'http://127.0.0.1:0/app/map-view' });
      commands.postMessage.mockClear();
      pageSays({ type: 'listening' });
      expect(sent()).toMatchObject({ covered: 300, following: true, pins: [{ point: CENTRE }] });

      driveTo(at(1, 0));
      pageSays({ type: 'panned' });
      expect(sent()).toMatchObject({ following: false, car: { lat: at(1, 0).lat } });
    });

    test('a page that cannot load leaves the car in view, and is tried again on reconnecting', async () => {
      fireEvent(webView(), 'error');
      expect(screen.queryByTestId('web-view')).toBeNull();
      expect(screen.getByTestId('car', { includeHiddenElements: true })).toBeOnTheScreen();

      for (const reachable of [false, true]) await act(async () => serverReachable.set(reachable));
      expect(webView()).toBeOnTheScreen();
    });
  }
});

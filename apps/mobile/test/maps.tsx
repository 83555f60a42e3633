import { boundsAround } from '@dlt/domain/geo';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { server } from './pocket';

// The native map and web view, as plain views that record their commands and do nothing.

const mockCommands = {
  fitToCoordinates: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
  redraw: jest.fn(),
  postMessage: jest.fn(),
};

function mockNativeView(testID) {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement('View', { testID, ...props });
  };
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: mockNativeView('system-map'),
  Marker: mockNativeView('marker'),
  Circle: mockNativeView('circle'),
  Polyline: mockNativeView('line'),
}));
jest.mock('react-native-webview', () => ({ WebView: mockNativeView('web-view') }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

export const commands = mockCommands;
export const build = Constants.expoConfig.extra;
export const CENTRE = { lat: 51.58, lon: -3 };

export function layOut(testID) {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
}

beforeEach(() => {
  build.hasAndroidMapsKey = true;
  Object.assign(server.replies['/region'], { centre: CENTRE, bounds: boundsAround(CENTRE, 4) });
});

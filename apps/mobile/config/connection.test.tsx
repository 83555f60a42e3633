import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { pass, phone, server } from '@/test/pocket';
import { Button } from '@/components/Button';
import { API_URL } from './apiUrl';
import { watchConnection } from './connection';
import { session } from './session';

let stopWatching;

beforeEach(async () => {
  server.replies['/health'] = {};
  stopWatching = watchConnection();
  await phone.open(<Button online label="Book" />);
});

afterEach(() => stopWatching());

async function netInfoSays(state) {
  NetInfo.addEventListener.mock.calls[0][0](state);
  await pass(100);
}

test.each([false, null])(
  'booking stays enabled while NetInfo says %s but the API answers',
  async (reachable) => {
    await netInfoSays({ isConnected: reachable, isInternetReachable: reachable });
    expect(screen.getByRole('button')).toBeEnabled();
  },
);

test('an unreachable server disables booking until it is back, and signs nobody out', async () => {
  delete server.replies['/health'];
  await netInfoSays({ isConnected: false });
  expect(screen.getByRole('button')).toBeDisabled();

  server.replies['/health'] = {};
  await pass(2000);
  expect(screen.getByRole('button')).toBeEnabled();
  expect(session.get()).toMatchObject({ token: 'token' });
});

test("NetInfo probes our server, never another's", () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(`${API_URL}/health`);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

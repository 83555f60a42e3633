import { HOUR, SECOND } from '@dlt/domain/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { NOW, pass, phone, server } from '@/test/pocket';
import * as Haptics from 'expo-haptics';
import { OfferWatcher } from './OfferWatcher';

jest.mock('expo-haptics');

async function offerArrives() {
  const place = { lat: 51.58, lon: -3, label: 'Station', address: 'Station' };
  const offer = {
    id: 'one',
    expiresAt: new Date(NOW + server.aheadOfPhone + 20 * SECOND).toISOString(),
    pickup: place,
    destination: place,
    fareEstimate: 7.32,
    pickupKm: 1,
    km: 2.7,
    minutes: 5.4,
  };
  await server.change({
    '/me/provider': { kind: 'driver', online: true },
    '/offers': { items: [], cursor: 'none' },
    '/offers/one/decline': {},
  });
  await phone.open(<OfferWatcher />);
  await server.change({ '/offers': { items: [offer], cursor: 'one' } });
}

test("an offer buzzes, and counts down by the server's clock on a phone that is an hour fast", async () => {
  server.aheadOfPhone = -HOUR;
  await offerArrives();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('20 seconds left')).toBeOnTheScreen();

  await pass(19 * SECOND);
  expect(screen.getByLabelText('1 second left')).toBeOnTheScreen();
  await pass(SECOND);
  expect(screen.queryByText('New ride offer')).toBeNull();
  expect(server.sent('/offers/one/decline')).toEqual([]);
});

test('declining tells the server and puts the offer away', async () => {
  await offerArrives();
  fireEvent.press(screen.getByText('Decline'));
  await pass(SECOND);
  expect(server.sent('/offers/one/decline')).toHaveLength(1);
  expect(screen.queryByText('New ride offer')).toBeNull();
});

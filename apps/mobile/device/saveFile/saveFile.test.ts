import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { endSession } from '@/config/session';
import { saveFile } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const save = (text) => saveFile('cash.csv', 'text/csv', Uint8Array.from(Buffer.from(text)).buffer);

test('the share sheet gets the newest file, which goes at sign-out', async () => {
  await save('an older and longer export');
  await save('Zoë,40.00');

  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), options]).toEqual(['cash.csv', { mimeType: 'text/csv' }]);
  expect(await new File(uri).text()).toBe('Zoë,40.00');

  await endSession();
  expect(new File(uri).exists).toBe(false);
});

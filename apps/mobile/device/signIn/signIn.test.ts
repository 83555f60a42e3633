import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHash } from 'node:crypto';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { server } from '@/test/pocket';
import { session } from '@/config/session';
import { sessionVault } from '@/device/sessionVault';
import { signIn } from '.';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
}));
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text) => crypto.hash('sha256', text, 'base64'),
  };
});

/** Plays the issuer, and returns what the app asked it. */
function issuerAnswers(answer) {
  const asked = {};
  openAuthSessionAsync.mockImplementation(async (url, returnAddress) => {
    Object.assign(asked, Object.fromEntries(new URL(url).searchParams));
    return { type: 'success', url: `${returnAddress}?${answer(asked)}` };
  });
  server.replies['/auth/token'] = { idToken: 'identity' };
  server.replies['/auth/session'] = { token: 'fresh', accountId: 'me' };
  return asked;
}

test('the code is redeemed with its PKCE secret, and the token stays readable on a locked phone', async () => {
  const asked = issuerAnswers(({ state }) => `code=once&state=${state}`);
  await signIn();

  const [redeemed] = server.sent('/auth/token');
  expect(redeemed).toMatchObject({
    code: 'once',
    nonce: asked.nonce,
    redirectUri: 'drivinglessonstaxi://signed-in',
  });
  expect(createHash('sha256').update(redeemed.codeVerifier).digest('base64url')).toBe(
    asked.code_challenge,
  );
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'session',
    expect.stringContaining('fresh'),
    {
      keychainAccessible: 'after first unlock',
    },
  );
});

test("an answer to someone else's request is not redeemed", async () => {
  issuerAnswers(() => 'code=once&state=other');
  await expect(signIn()).rejects.toThrow();
  expect(server.sent('/auth/token')).toEqual([]);
  expect(session.get().token).not.toBe('fresh');
});

test('a reinstall clears the token that the keychain kept', async () => {
  await sessionVault.read();
  expect(SecureStore.deleteItemAsync).not.toHaveBeenCalled();
  await AsyncStorage.clear();
  await sessionVault.read();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
});

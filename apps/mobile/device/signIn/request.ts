import { endpoints } from '@dlt/domain/contract';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { API_URL } from '@/config/apiUrl';
import { callApi } from '@/config/http';
import { i18n } from '@/config/i18n';
import { beginSession } from '@/config/session';

/** Where to send the person, and the secrets that prove their return is ours. */
export interface SignInRequest {
  url: string;
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export async function prepareSignIn(redirectUri: string): Promise<SignInRequest> {
  const nonce = randomUUID();
  // The server adds the client id that the issuer knows.
  const request = new AuthRequest({
    clientId: '',
    redirectUri,
    extraParams: { nonce, ui_locales: i18n.language },
  });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: API_URL + endpoints.beginSignIn.path,
  });
  return {
    url,
    redirectUri,
    nonce,
    state: request.state,
    codeVerifier: request.codeVerifier ?? '',
  };
}

export async function finishSignIn(
  { state, nonce, codeVerifier, redirectUri }: SignInRequest,
  returnUrl: string,
): Promise<void> {
  const answer = new URL(returnUrl).searchParams;
  const code = answer.get('code');
  if (!code || answer.get('state') !== state)
    throw new Error('The issuer did not answer this request');

  const { idToken } = await callApi('redeemCode', {
    body: { code, codeVerifier, redirectUri, nonce },
  });
  await beginSession(await callApi('openSession', { body: { idToken } }));
}

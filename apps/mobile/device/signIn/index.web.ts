import { WEB_APP_PATH, WEB_RETURN_PATH } from '@dlt/domain/urls';
import { API_URL } from '@/config/apiUrl';
import { finishSignIn, prepareSignIn, type SignInRequest } from './request';

const APP_URL = API_URL + WEB_APP_PATH;
const RETURN_ADDRESS = API_URL + WEB_RETURN_PATH;
const KEY = 'signInRequest';

export async function signIn(): Promise<void> {
  const request = await prepareSignIn(RETURN_ADDRESS);
  sessionStorage.setItem(KEY, JSON.stringify(request));
  location.assign(request.url);
}

/** Finishes a sign-in when the issuer has sent this tab back. */
export async function resumeSignIn(): Promise<void> {
  const returnUrl = location.href;
  if (!returnUrl.startsWith(RETURN_ADDRESS)) return;

  const request = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  history.replaceState(null, '', APP_URL);
  if (request) await finishSignIn(JSON.parse(request) as SignInRequest, returnUrl);
}

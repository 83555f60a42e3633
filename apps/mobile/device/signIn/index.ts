import { PHONE_RETURN_ADDRESS } from '@dlt/domain/urls';
import { openAuthSessionAsync } from 'expo-web-browser';
import { finishSignIn, prepareSignIn } from './request';

export async function signIn(): Promise<void> {
  const request = await prepareSignIn(PHONE_RETURN_ADDRESS);
  const result = await openAuthSessionAsync(request.url, PHONE_RETURN_ADDRESS);
  if (result.type === 'success') await finishSignIn(request, result.url);
}

/** On a phone the app stays open throughout, so there is nothing to resume. */
export async function resumeSignIn(): Promise<void> {}

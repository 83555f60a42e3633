import { openAuthSessionAsync } from 'expo-web-browser';
import { finishSignIn, prepareSignIn } from './request';

const RETURN_ADDRESS = 'drivinglessonstaxi://signed-in';

export async function signIn(): Promise<void> {
  const request = await prepareSignIn(RETURN_ADDRESS);
  const result = await openAuthSessionAsync(request.url, RETURN_ADDRESS);
  if (result.type === 'success') await finishSignIn(request, result.url);
}

/** On a phone the app stays open throughout, so there is nothing to resume. */
export async function resumeSignIn(): Promise<void> {}

import { openSession } from '../src/features/signIn/sessions';

/** The API as one of the demo's people, such as `rider`, who signs in for it. */
export async function signInSample(town, who) {
  const { token } = await openSession(town.ctx, `sample-${who}`);
  return town.client({ authorization: `Bearer ${token}` });
}

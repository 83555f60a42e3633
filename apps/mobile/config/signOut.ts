import { callApi } from './http';
import { endSession } from './session';

/** Revokes the token if the server can be reached. The device forgets it either way. */
export async function signOut(): Promise<void> {
  await callApi('closeSession', {}, { timeout: 3000 }).catch(() => {});
  await endSession();
}

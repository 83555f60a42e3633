import { OFFLINE_AFTER_SILENCE } from '@dlt/domain/dispatch';
import { plus } from '@dlt/domain/time';
import { providers } from '../../db/schema/providers';
import { wakeAfterCommit, type Tx } from '../../runtime/context';
import { deadline } from '../../runtime/deadlines';
import { notify } from '../notifications/notify';
import { dispatch, endOffer } from './dispatch';
import { setOfflineNotice } from './notices';
import { lockRideIfFree, selectPresence, updatePresence } from './queries';

/** Going online starts the watch for silence. Going offline passes a live offer on. */
export async function presenceChanged(tx: Tx, providerId: string, online: boolean): Promise<void> {
  const silenceCheckAt = online ? plus(tx.clock.now(), OFFLINE_AFTER_SILENCE) : null;
  await updatePresence(tx.db, providerId, { online, silenceCheckAt });
  wakeAfterCommit(tx, `offers:${providerId}`);
  if (online) return;

  const offer = await endOffer(tx, ['driverId', providerId], 'lapsed');
  // Waiting for the ride while holding the provider could deadlock. Its timer covers a miss.
  if (offer) await dispatch(tx, await lockRideIfFree(tx.db, offer.rideId));
}

export const silenceCheck = deadline(providers, 'silenceCheckAt', async (tx, provider) => {
  const { userId, kind, online } = provider;
  if (kind !== 'driver' || !online) return;

  const lastPingAt = (await selectPresence(tx.db, userId))?.lastPingAt;
  const silenceCheckAt = lastPingAt && plus(lastPingAt, OFFLINE_AFTER_SILENCE);
  if (silenceCheckAt && silenceCheckAt > tx.clock.now())
    return updatePresence(tx.db, userId, { silenceCheckAt });

  await presenceChanged(tx, userId, false);
  await notify(tx, userId, setOfflineNotice);
});

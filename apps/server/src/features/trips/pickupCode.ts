import { PICKUP_CODE_DIGITS, type Trip } from '@dlt/domain/contract/trips';
import type { Db } from '../../db/database';
import type { TripRow } from '../../db/schema/trips';
import type { Refusal } from '../../http/refusal';
import { wakeAfterCommit, type Tx } from '../../runtime/context';
import { newCode } from '../../runtime/secrets';
import { selectUser } from '../accounts/queries';
import { notify } from '../notifications/notify';
import { codeLockedNotice } from './notices';
import { updateTrip } from './queries';
import { codeLocked, codeRequired, codeWrong } from './refusals';

const TRIES = 5;

/** The code for a new trip, if this customer has switched codes on. */
export async function newPickupCode(db: Db, customerId: string): Promise<string | null> {
  const customer = await selectUser(db, customerId);
  return customer?.pickupCode ? newCode(PICKUP_CODE_DIGITS) : null;
}

export function pickupCheckOf(trip: TripRow): Trip['pickupCheck'] {
  if (trip.pickupCode === null) return 'none';
  if (trip.pickupConfirmed || trip.startedAt) return 'passed';
  return trip.wrongPickupCodes < TRIES ? 'required' : 'locked';
}

/** Returns its refusal in place of throwing it, so that a wrong try is committed. */
export async function tryPickupCode(
  tx: Tx,
  trip: TripRow,
  typed: string | undefined,
): Promise<Refusal | undefined> {
  const check = pickupCheckOf(trip);
  if (check === 'locked') return codeLocked();
  if (check !== 'required' || typed?.replace(/\s/g, '') === trip.pickupCode) return undefined;
  if (!typed) return codeRequired();

  const wrongPickupCodes = trip.wrongPickupCodes + 1;
  await updateTrip(tx.db, trip.id, { wrongPickupCodes });
  if (wrongPickupCodes < TRIES) return codeWrong(TRIES - wrongPickupCodes);
  await notify(tx, trip.customerId, codeLockedNotice(trip));
  wakeAfterCommit(tx, `trip:${trip.id}`);
  return codeLocked();
}

import { SECOND } from '@dlt/domain/time';
import { observable } from '@/utils/observable';

/** A smaller change is only the network's delay. */
const NOTICEABLE = 30 * SECOND;

let aheadOfPhone = 0;

/** Changes when the server shows the clock to have been wrong, as its first reply may. */
export const clockCorrection = observable(0);

export function setServerTime(iso: string): void {
  aheadOfPhone = Date.parse(iso) - Date.now();
  if (Math.abs(aheadOfPhone - clockCorrection.get()) > NOTICEABLE)
    clockCorrection.set(aheadOfPhone);
}

/** The time by the server's clock, which every countdown and time rule follows. */
export function serverNow(): Date {
  return new Date(Date.now() + aheadOfPhone);
}

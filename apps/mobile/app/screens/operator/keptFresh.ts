import { SECOND } from '@dlt/domain/time';

/** For the lists that an operator leaves open. */
export const KEPT_FRESH = { pollingInterval: 15 * SECOND, skipPollingIfUnfocused: true };

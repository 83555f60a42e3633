import { setImmediate } from 'node:timers/promises';

/** A turn of the event loop that handles anything takes longer than this. */
const IDLE_TURN_MILLISECONDS = 0.03;
const MAX_WAIT_MILLISECONDS = 5;

/**
 * Lets in all that is already waiting, and takes no time when nothing is. One turn is not enough,
 * since Node accepts a single new connection in each.
 */
export async function lull(): Promise<void> {
  const giveUpAt = performance.now() + MAX_WAIT_MILLISECONDS;
  for (;;) {
    const start = performance.now();
    await setImmediate();
    const end = performance.now();
    if (end - start < IDLE_TURN_MILLISECONDS || end > giveUpAt) return;
  }
}

import { SECOND } from '@dlt/domain/time';

const MOST_WAITING = 4;
const PLAIN_POLL_DELAY = SECOND;

/**
 * Over HTTP/1.1 all of a browser's tabs share six connections to a server. Waiting polls must
 * leave some free, so each holds one of a few locks, and one that finds none polls plainly.
 */
export async function takePollTurn<Reply>(
  poll: (mayWait: boolean) => Promise<Reply>,
): Promise<Reply> {
  // Only a secure page has locks.
  if (!window.isSecureContext) return poll(true);

  for (let seat = 0; seat < MOST_WAITING; seat++) {
    const reply = await navigator.locks.request(
      `waiting-poll-${seat}`,
      { ifAvailable: true },
      (lock) => lock && poll(true),
    );
    if (reply !== null) return reply;
  }
  await new Promise((resolve) => setTimeout(resolve, PLAIN_POLL_DELAY));
  return poll(false);
}

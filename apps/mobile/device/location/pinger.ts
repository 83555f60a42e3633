import type { IgnoreReason } from '@dlt/domain/contract/tracking';
import { SECOND } from '@dlt/domain/time';
import { callApi } from '@/config/http';
import { loadSession, whenSessionEnds } from '@/config/session';
import { observable } from '@/utils/observable';
import { isInForeground } from '../foreground';
import { noteUnread } from '../notifications/backgroundCheck';
import { locator } from './locator';
import { PING_INTERVAL, type DeviceFix } from './shared';

const OLDEST_FIX = 15 * SECOND;
/** Android's updates come a little early or late, and an early one must not be skipped. */
const SHORTEST_GAP = PING_INTERVAL - 0.5 * SECOND;
const UPDATES_STALLED_AFTER = 1.5 * PING_INTERVAL;

/** Why the server did not take this phone's latest position, if it did not. */
export const pingProblem = observable<IgnoreReason | 'no_fix' | null>(null);

let pingedAt = -Infinity;
let updatedAt = -Infinity;
let watchdog: ReturnType<typeof setInterval> | undefined;

// The phone's clock can also be set back.
const isWithin = (span: number, of: number): boolean => Math.abs(Date.now() - of) <= span;

async function ping(fix: DeviceFix): Promise<void> {
  if (!isWithin(OLDEST_FIX, fix.at) || isWithin(SHORTEST_GAP, pingedAt)) return;
  pingedAt = Date.now();
  try {
    if (!(await loadSession())) return await stopPinging();
    const body = { ...fix, at: new Date(fix.at).toISOString() };
    const { reason, unread } = await callApi('ping', { body }, { timeout: PING_INTERVAL });
    pingProblem.set(reason ?? null);
    if (isInForeground()) return;

    // With no screen open, this reply is the only word of news, or that sharing has ended.
    await noteUnread(unread);
    if (reason === 'not_sharing') await stopPinging();
  } catch {
    // A failed ping is dropped: sent late, it would pass an old position off as new.
  }
}

/** Takes a batch of the system's location updates. */
export async function receiveUpdates(fixes: DeviceFix[]): Promise<void> {
  const [newest] = [...fixes].sort((a, b) => b.at - a.at);
  if (!newest) return;
  updatedAt = newest.at;
  await ping(newest);
}

async function askIfStalled(): Promise<void> {
  if (isWithin(UPDATES_STALLED_AFTER, updatedAt)) return;
  const fix = await locator.currentFix().catch(() => null);
  if (watchdog === undefined) return;
  if (fix) await ping(fix);
  else pingProblem.set('no_fix');
}

function reset(): void {
  clearInterval(watchdog);
  watchdog = undefined;
  pingedAt = updatedAt = -Infinity;
}

/** Pings at once, and goes on until stopped. */
export function startPinging(): void {
  reset();
  watchdog = setInterval(askIfStalled, PING_INTERVAL);
  void askIfStalled();
  // Android starts updates only from the foreground. Without them the watchdog still pings there.
  if (isInForeground()) locator.startUpdates().catch(() => {});
}

export async function stopPinging(): Promise<void> {
  reset();
  pingProblem.set(null);
  await locator.stopUpdates();
}

whenSessionEnds(stopPinging);

import type { IgnoreReason } from '@dlt/domain/contract/tracking';
import { etaMinutes, paceAfter } from '@dlt/domain/eta';
import { headingOf, reasonToIgnore, type Fix } from '@dlt/domain/pingFilter';
import type { Context } from '../../runtime/context';
import type { Sender, Track } from './batchQueries';

export interface Verdict {
  reason?: IgnoreReason;
  /** What to store, if the fix changes anything. */
  track?: Track;
}

const fixOf = (stored: Track['jump'] | undefined): Fix | null =>
  stored ? { lat: stored.lat, lon: stored.lon, at: new Date(stored.at) } : null;

/** What a fix does to `track`, which is the sender's stored one or a later one from this batch. */
export function judge(
  { clock, settings }: Context,
  sender: Sender,
  track: Track | null,
  fix: Fix,
): Verdict {
  const { online, job, pickupIds, familyLinkIds } = sender;
  const tripIds = job ? [job.id, ...pickupIds] : pickupIds;
  const sharing = online === true || tripIds.length > 0 || familyLinkIds.length > 0;
  const latest = fixOf(track);
  const reason = reasonToIgnore(fix, { sharing, latest, jump: fixOf(track?.jump) });

  const { lat, lon } = fix;
  const at = fix.at.getTime();
  const version = (sender.track?.version ?? 0) + 1;
  if (reason === 'impossible_jump' && track) {
    return { reason, track: { ...track, jump: { lat, lon, at }, version } };
  }
  if (reason) return { reason };

  const paceKmh = track && latest ? paceAfter(track.paceKmh, latest, fix) : settings.speedKmh;
  const car = { lat, lon, paceKmh, etaMin: track?.etaMin ?? null };
  return {
    track: {
      lat,
      lon,
      heading: headingOf(fix),
      at,
      receivedAt: clock.now().getTime(),
      tripIds,
      paceKmh,
      etaMin: job && etaMinutes(car, job, settings),
      jump: null,
      version,
    },
  };
}

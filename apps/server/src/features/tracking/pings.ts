import type { Reply } from '@dlt/domain/contract';
import type { Fix } from '@dlt/domain/pingFilter';
import { batched } from '../../db/batched';
import { admit } from '../../http/gate';
import { signedOut } from '../../http/refusal';
import type { Context } from '../../runtime/context';
import { selectSenders, upsertTracks, type Sender, type Track } from './batchQueries';
import { judge, type Verdict } from './track';
import { reportProgress } from './wait';

interface Ping {
  tokenHash: string;
  fix: Fix;
}

type Judged = Verdict & { sender: Sender };

/** One statement reads what a batch of pings is judged by, and a second stores the outcome. */
const storePing = batched(async (ctx: Context, pings: Ping[]) => {
  const tokenHashes = pings.map(({ tokenHash }) => tokenHash);
  const rows = await selectSenders(ctx.db, tokenHashes);
  const senders = new Map(rows.map((sender) => [sender.tokenHash, sender]));

  const tracks = new Map<string, Track>();
  const outcomes = pings.map(({ tokenHash, fix }): Judged | Error => {
    const sender = senders.get(tokenHash);
    if (!sender) return signedOut();
    const { reason, track } = judge(ctx, sender, tracks.get(sender.id) ?? sender.track, fix);
    if (track) tracks.set(sender.id, track);
    return { sender, reason, track };
  });

  const changed = Array.from(tracks, ([userId, track]) => ({ userId, ...track }));
  const written = await upsertTracks(ctx.db, changed);
  const stored = new Set(written.map(({ userId }) => userId));
  return outcomes.map((outcome) =>
    'sender' in outcome && outcome.track && !stored.has(outcome.sender.id) ? 'overtaken' : outcome,
  );
});

export async function receivePing(ctx: Context, ping: Ping): Promise<Reply<'ping'>> {
  const outcome = await storePing(ctx, ping);
  if (outcome instanceof Error) throw outcome;
  // Another process stored a ping of theirs first, and this one must be judged against that.
  if (outcome === 'overtaken') return receivePing(ctx, ping);

  const { sender, reason, track } = outcome;
  const { job, familyLinkIds, unread } = sender;
  // Whoever has no profile shares nothing, so only this case needs the rest of the gate.
  if (reason === 'not_sharing') await admit(ctx, ping.tokenHash, 'user');
  if (reason || !track) return { accepted: false, reason, unread };

  for (const id of track.tripIds) ctx.wakeups.wake(`trip:${id}`);
  for (const id of [...familyLinkIds, ...(job?.passengerLinkIds ?? [])]) {
    ctx.wakeups.wake(`family-link:${id}`);
  }
  if (job && track.etaMin !== null) await reportProgress(ctx, job, track.etaMin);
  return { accepted: true, unread };
}

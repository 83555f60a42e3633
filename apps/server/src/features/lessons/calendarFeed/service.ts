import { requestFor } from '@dlt/domain/contract/client';
import { spanOf, widen } from '@dlt/domain/spans';
import { DAY } from '@dlt/domain/time';
import type { Actor } from '../../../http/gate';
import { found } from '../../../http/refusal';
import { formatsOf } from '../../../region/formats';
import type { Context } from '../../../runtime/context';
import { hashToken, newToken } from '../../../runtime/secrets';
import { selectEntries } from '../../availability/commitmentQueries';
import { DIARY_REACH } from '../../availability/editing';
import { tripViews, type LessonView } from '../../trips/view';
import { calendarOf } from './calendar';
import { saveFeed, selectFeed, selectFeedOwner, selectOwnLessons } from './queries';

const HISTORY = 30 * DAY;

export async function feedStatus(
  { db }: Context,
  actor: Actor,
): Promise<{ createdAt: Date | null }> {
  const feed = await selectFeed(db, actor.id);
  return { createdAt: feed?.createdAt ?? null };
}

export async function renewFeed(
  { db, clock }: Context,
  actor: Actor,
): Promise<{ createdAt: Date; path: string }> {
  const secret = newToken();
  const createdAt = clock.now();
  await saveFeed(db, { userId: actor.id, secretHash: hashToken(secret), createdAt });
  return { createdAt, path: requestFor('readCalendarFeed', { params: { secret } }).url };
}

export async function readFeed(ctx: Context, secret: string): Promise<string> {
  const owner = found(await selectFeedOwner(ctx.db, hashToken(secret)));
  const now = ctx.clock.now();
  const span = widen(spanOf(now, now), HISTORY, DIARY_REACH);
  const rows = await selectOwnLessons(ctx.db, owner.id, span);
  return calendarOf(
    await tripViews<LessonView>(ctx, owner, rows),
    await selectEntries(ctx.db, owner.id, span),
    { now, language: owner.language, formats: formatsOf(ctx.region)[owner.language] },
  );
}

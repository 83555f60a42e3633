import { MINUTE, plus } from '@dlt/domain/time';
import { expect, vi } from 'vitest';
import { test } from '../../test/town';
import { providers } from '../db/schema/providers';
import { deadline } from './deadlines';
import { Sweeper } from './sweeper';

test('a timer that fails holds up no other, and is tried again later', async ({ town }) => {
  const faulty = await town.driver({ silenceCheckAt: plus(town.now(), -MINUTE) });
  const sound = await town.driver({ silenceCheckAt: town.now() });
  const fired = [];
  const fire = vi
    .fn(async (_tx, { userId }) => fired.push(userId))
    .mockRejectedValueOnce(new Error());
  const log = { error: vi.fn() };
  const schedule = { deadlines: [deadline(providers, 'silenceCheckAt', fire)], chores: [] };
  const sweeper = new Sweeper({ ...town.ctx, log }, schedule);

  sweeper.start();
  await expect.poll(() => fired).toEqual([sound.id]);
  await sweeper.advance(town.ctx.clock, MINUTE);
  await sweeper.stop();

  expect(fired).toEqual([sound.id, faulty.id]);
  expect(log.error).toHaveBeenCalledOnce();
});

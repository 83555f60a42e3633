import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { straightKm } from '@dlt/domain/geo';
import { between, MINUTE } from '@dlt/domain/time';
import { describe, expect } from 'vitest';
import { settingsFile } from '../apps/server/src/runtime/settings';
import { test } from '../apps/server/test/town';
import { carOnItsWay } from '../apps/server/test/tracking';

if (!process.env.REAL_DATA) throw new Error('Set REAL_DATA to a folder that holds traces/*.csv');
const folder = join(process.env.REAL_DATA, 'traces');
const files = readdirSync(folder).filter((name) => name.endsWith('.csv'));
if (files.length === 0) throw new Error(`There are no traces in ${folder}`);

/** The columns are time, lat, lon and, where it is known, the accuracy. */
function readTrace(file) {
  const [, ...lines] = readFileSync(join(folder, file), 'utf8').trim().split(/\r?\n/);
  return lines.map((line) => {
    const [time, lat, lon, accuracy] = line.split(',');
    return { time: new Date(time), lat: +lat, lon: +lon, accuracy: accuracy ? +accuracy : null };
  });
}

/** Sends each fix at its own moment, toward the farthest point, and notes what the rider sees. */
async function replay(town, fixes) {
  const goal = fixes.reduce((far, fix) =>
    straightKm(fixes[0], fix) > straightKm(fixes[0], far) ? fix : far,
  );
  const { ping, look, notices } = await carOnItsWay(town, {
    provider: await town.driver(),
    kind: 'ride',
    status: 'arriving',
    pickup: { lat: goal.lat, lon: goal.lon, label: 'Pickup', address: '' },
  });
  const shift = between(fixes[0].time, town.now());
  const arrival = new Date(+goal.time + shift);

  const views = [];
  for (const { time, ...fix } of fixes) {
    await town.advanceTo(+time + shift);
    await ping(fix);
    const { position, etaMin } = await look();
    const shown =
      position?.at === town.now().toISOString() &&
      position.lat === fix.lat &&
      position.lon === fix.lon;
    views.push({ shown, etaMin, minutesLeft: between(town.now(), arrival) / MINUTE });
  }
  const warnings = (await notices('nearly_there')).map(
    ({ sentAt }) => between(new Date(sentAt), arrival) / MINUTE,
  );
  return { views, warnings };
}

function etaError(views, withinMinutes) {
  const errors = views
    .filter(
      ({ etaMin, minutesLeft }) =>
        etaMin !== null && minutesLeft >= 0 && minutesLeft <= withinMinutes,
    )
    .map(({ etaMin, minutesLeft }) => Math.abs(etaMin - minutesLeft))
    .sort((a, b) => a - b);
  return `median ${errors[errors.length >> 1].toFixed(1)}, worst ${errors.at(-1).toFixed(1)}`;
}

describe.each(files)('%s', (file) => {
  // Rate limits go by the real clock, and a whole drive is replayed in seconds.
  test.override({
    overrides: { settings: settingsFile.parse({ limits: { requestsPerMinute: 1e6 } }) },
  });

  test('is shown nearly whole, with one timely "about 2 minutes away"', async ({ town }) => {
    const { views, warnings } = await replay(town, readTrace(file));
    const shown = views.filter((view) => view.shown).length;

    console.log(
      [
        `${shown} of ${views.length} fixes shown`,
        `notice ${warnings.map((minutes) => minutes.toFixed(1))} min before the end of a ${views[0].minutesLeft.toFixed(0)} min drive`,
        `ETA error in minutes: ${etaError(views, Infinity)}; in the last 10: ${etaError(views, 10)}`,
      ].join('\n'),
    );

    expect(shown / views.length).toBeGreaterThanOrEqual(0.98);
    expect(views.map((view) => (view.shown ? '.' : 'x')).join('')).not.toContain('xxx');
    expect(warnings).toHaveLength(1);
    expect(warnings[0]).toBeGreaterThanOrEqual(0);
    expect(warnings[0]).toBeLessThanOrEqual(6);
  });
});

import type { Preferences } from '@dlt/domain/contract/accounts';
import type { RegionInfo } from '@dlt/domain/contract/places';
import type { Trip } from '@dlt/domain/contract/trips';
import { formatsFor } from '@dlt/domain/formats';
import { APPROACHING } from '@dlt/domain/statuses';
import { between, HOUR, MINUTE } from '@dlt/domain/time';
import { i18n } from '@/config/i18n';
import { serverNow } from '@/config/serverClock';
import { tray } from './tray';

const LEAD_TIMES = [
  { name: 'dayAhead', lead: 24 * HOUR },
  { name: 'hourAhead', lead: HOUR },
] as const;

/** iOS keeps 64 scheduled notifications for an app. */
const MOST_REMINDERS = 60;

export const isOnItsWay = ({ status }: Trip): boolean => APPROACHING.includes(status);

/** Sets a learner's reminders anew from their upcoming trips, which come soonest first. */
export function setReminders(
  upcoming: Trip[],
  { language, mutedTopics }: Preferences,
  region: RegionInfo,
): Promise<void> {
  const t = i18n.getFixedT(language);
  const formats = formatsFor(language, region);
  const reminders = upcoming
    .flatMap((trip) => (trip.status === 'confirmed' ? trip : []))
    .flatMap(({ id, start }) =>
      LEAD_TIMES.map(({ name, lead }) => ({
        id: `${id}:${name}`,
        title: t(`inbox.reminder.${name}`),
        body: t('inbox.reminder.body', { when: formats.dayAndTime(start) }),
        opens: { link: `/trip/${id}` },
        delay: between(serverNow(), new Date(start)) - lead,
      })),
    )
    .filter(({ delay }) => delay > 0)
    .slice(0, MOST_REMINDERS);
  return tray.schedule('reminders', mutedTopics.includes('reminders') ? [] : reminders);
}

/** The server cannot wake a closed app when the car arrives, so the phone goes by the last ETA. */
export function expectArrival(
  { id, kind }: Pick<Trip, 'id' | 'kind'>,
  etaMin: number,
): Promise<void> {
  return tray.schedule('arrival', [
    {
      id,
      title: i18n.t(`inbox.arriving.${kind}`),
      body: i18n.t('inbox.arriving.body'),
      opens: { link: `/tracking/${id}` },
      delay: etaMin * MINUTE,
    },
  ]);
}

export const expectNoArrival = (): Promise<void> => tray.schedule('arrival', []);

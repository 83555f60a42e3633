import type { IgnoreReason } from './contract/tracking';
import { straightKm, type Point } from './geo';
import { between, DAY, HOUR, SECOND } from './time';

/** A position, stamped by the phone's own clock. */
export interface Fix extends Point {
  at: Date;
  heading?: number | null;
  /** Metres. */
  accuracy?: number | null;
}

export interface PingHistory {
  /** Whether the sender is online, on a trip or sharing with someone. */
  sharing: boolean;
  latest: Fix | null;
  /** The last fix since `latest` that was ignored as a jump. */
  jump: Fix | null;
}

/** After this, even the latest position is erased. */
export const POSITION_LIFETIME = DAY;

const WORST_ACCURACY_METRES = 200;
const TOP_SPEED_KMH = 250;
/** A fix further behind than this is not late: the phone's clock was changed. */
const LONGEST_DELAY = 60 * SECOND;

const clockWasSetBack = (from: Fix, to: Fix): boolean => between(to.at, from.at) > LONGEST_DELAY;

export const speedKmh = (from: Fix, to: Fix): number =>
  straightKm(from, to) / (between(from.at, to.at) / HOUR);

/** Whether a car can have driven from one fix to the other. */
export const followsOn = (from: Fix, to: Fix): boolean =>
  to.at > from.at && speedKmh(from, to) <= TOP_SPEED_KMH;

const FILTERS: { reason: IgnoreReason; ignores: (fix: Fix, history: PingHistory) => boolean }[] = [
  { reason: 'not_sharing', ignores: (_, { sharing }) => !sharing },
  { reason: 'null_island', ignores: ({ lat, lon }) => lat === 0 && lon === 0 },
  { reason: 'poor_accuracy', ignores: ({ accuracy }) => (accuracy ?? 0) > WORST_ACCURACY_METRES },
  {
    reason: 'out_of_order',
    ignores: (fix, { latest }) =>
      latest !== null && fix.at <= latest.at && !clockWasSetBack(latest, fix),
  },
  {
    reason: 'impossible_jump',
    ignores: (fix, { latest, jump }) =>
      latest !== null &&
      !clockWasSetBack(latest, fix) &&
      ![latest, jump].some((earlier) => earlier && followsOn(earlier, fix)),
  },
];

export function reasonToIgnore(fix: Fix, history: PingHistory): IgnoreReason | undefined {
  return FILTERS.find(({ ignores }) => ignores(fix, history))?.reason;
}

/** Phones report an unknown heading as a negative number. */
export function headingOf({ heading }: Fix): number | null {
  return typeof heading === 'number' && heading >= 0 ? heading % 360 : null;
}

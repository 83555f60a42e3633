import { purgeReplays } from '../http/idempotency';
import type { Route } from '../http/route';
import type { Schedule } from '../runtime/sweeper';
import type { Feature } from './feature';
import { signInFeature } from './signIn';
import { accountsFeature } from './accounts';
import { placesFeature } from './places';
import { pickupsFeature } from './pickups';
import { providersFeature } from './providers';
import { availabilityFeature } from './availability';
import { lessonsFeature } from './lessons';
import { tripsFeature } from './trips';
import { ridesFeature } from './rides';
import { trackingFeature } from './tracking';
import { cashFeature } from './cash';
import { familyFeature } from './family';
import { notificationsFeature } from './notifications';

// Deadlines that fall on the same instant fire in this order.
const features: Feature[] = [
  signInFeature,
  accountsFeature,
  placesFeature,
  pickupsFeature,
  providersFeature,
  availabilityFeature,
  lessonsFeature,
  tripsFeature,
  ridesFeature,
  trackingFeature,
  cashFeature,
  familyFeature,
  notificationsFeature,
];

export const routes: Route[] = features.flatMap((feature) => feature.routes);

export const schedule: Schedule = {
  deadlines: features.flatMap((feature) => feature.deadlines ?? []),
  chores: [purgeReplays, ...features.flatMap((feature) => feature.chores ?? [])],
};

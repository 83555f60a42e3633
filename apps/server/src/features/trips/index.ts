import { tripEndpoints as endpoints } from '@dlt/domain/contract/trips';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { changeStatus, confirmPickup } from './changeStatus';
import { closeTrip, tripsUnderWay } from './oversight';
import { rateTrip } from './rating';
import { overdueReminder, statusRunsOut } from './timers';
import { tripFor, tripPage } from './view';

export const tripsFeature: Feature = {
  routes: [
    route(endpoints.listTrips, ({ ctx, actor, query }) => tripPage(ctx, actor, query)),
    route(endpoints.getTrip, ({ ctx, actor, params }) => tripFor(ctx, actor, params.id)),
    route(endpoints.changeStatus, ({ ctx, actor, params, body }) =>
      changeStatus(ctx, actor, params.id, body),
    ),
    route(endpoints.confirmPickup, ({ ctx, actor, params }) =>
      confirmPickup(ctx, actor, params.id),
    ),
    route(endpoints.rateTrip, ({ ctx, actor, params, body }) =>
      rateTrip(ctx, actor, params.id, body),
    ),
    route(endpoints.listTripsUnderWay, ({ ctx, query }) => tripsUnderWay(ctx, query)),
    route(endpoints.closeTrip, ({ ctx, actor, params, body }) =>
      closeTrip(ctx, actor, params.id, body.reason),
    ),
  ],
  deadlines: [statusRunsOut, overdueReminder],
};

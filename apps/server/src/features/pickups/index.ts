import { pickupEndpoints as endpoints } from '@dlt/domain/contract/pickups';
import { wholeList } from '../../http/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { selectPickups } from './queries';
import { addPickup, recentPlaces, removePickup, replacePickup } from './service';

export const pickupsFeature: Feature = {
  routes: [
    route(endpoints.listPickups, ({ ctx, actor }) =>
      selectPickups(ctx.db, actor.id).then(wholeList),
    ),
    route(endpoints.addPickup, ({ ctx, actor, body }) => addPickup(ctx, actor, body)),
    route(endpoints.replacePickup, ({ ctx, actor, params, body }) =>
      replacePickup(ctx, actor, params.id, body),
    ),
    route(endpoints.removePickup, ({ ctx, actor, params }) => removePickup(ctx, actor, params.id)),
    route(endpoints.listRecentPlaces, ({ ctx, actor }) => recentPlaces(ctx, actor).then(wholeList)),
  ],
};

import { trackingEndpoints as endpoints } from '@dlt/domain/contract/tracking';
import type { Side } from '@dlt/domain/contract/trips';
import { POSITION_LIFETIME } from '@dlt/domain/pingFilter';
import { positions } from '../../db/schema/tracking';
import { poll } from '../../http/poll';
import { route, selfCheckingRoute, type Route } from '../../http/route';
import { purgeAfter } from '../../runtime/deadlines';
import type { Feature } from '../feature';
import { locate, setCustomerVisible } from './locations';
import { receivePing } from './pings';
import { lateDeadline } from './wait';

function locationRoute(name: 'getProviderLocation' | 'getCustomerLocation', side: Side): Route {
  return selfCheckingRoute(endpoints[name], (call) => {
    const look = { tokenHash: call.tokenHash, tripId: call.params.id };
    return poll(call, `trip:${look.tripId}`, () => locate(call.ctx, side, look));
  });
}

export const trackingFeature: Feature = {
  routes: [
    selfCheckingRoute(endpoints.ping, ({ ctx, tokenHash, body }) =>
      receivePing(ctx, { tokenHash, fix: body }),
    ),
    locationRoute('getProviderLocation', 'provider'),
    locationRoute('getCustomerLocation', 'customer'),
    route(endpoints.setCustomerVisible, ({ ctx, actor, params, body }) =>
      setCustomerVisible(ctx, actor, params.id, body.visible),
    ),
  ],
  deadlines: [lateDeadline],
  chores: [purgeAfter(positions.receivedAt, POSITION_LIFETIME)],
};

import { rideEndpoints as endpoints } from '@dlt/domain/contract/rides';
import { DAY } from '@dlt/domain/time';
import { offers } from '../../db/schema/trips';
import { wholeList } from '../../http/paging';
import { poll } from '../../http/poll';
import { route } from '../../http/route';
import { purgeAfter } from '../../runtime/deadlines';
import type { Feature } from '../feature';
import { nextTurn } from './dispatch';
import { acceptOffer, declineOffer, liveOffers } from './offers';
import { silenceCheck } from './presence';
import { estimateFares, requestRide } from './request';

export const ridesFeature: Feature = {
  routes: [
    route(endpoints.estimateFares, ({ ctx, body }) => wholeList(estimateFares(ctx, body))),
    route(endpoints.requestRide, ({ ctx, actor, body }) => requestRide(ctx, actor, body)),
    route(endpoints.listOffers, (call) =>
      poll(call, `offers:${call.actor.id}`, () => liveOffers(call.ctx, call.actor)),
    ),
    route(endpoints.acceptOffer, ({ ctx, actor, params }) => acceptOffer(ctx, actor, params.id)),
    route(endpoints.declineOffer, ({ ctx, actor, params }) => declineOffer(ctx, actor, params.id)),
  ],
  deadlines: [nextTurn, silenceCheck],
  chores: [purgeAfter(offers.expiresAt, DAY)],
};

import { cashEndpoints as endpoints } from '@dlt/domain/contract/cash';
import { languageOf } from '../../http/language';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { cashCsv } from './csv';
import { cashWeek, entriesBetween, recordCash, unsettledTrips } from './service';

export const cashFeature: Feature = {
  routes: [
    route(endpoints.getCashWeek, ({ ctx, actor, query }) => cashWeek(ctx, actor, query.week)),
    route(endpoints.listUnsettled, ({ ctx, actor, query }) => unsettledTrips(ctx, actor, query)),
    route(endpoints.exportCash, async ({ ctx, actor, query, request }) =>
      cashCsv(await entriesBetween(ctx, actor, query), ctx.region, languageOf(request)),
    ),
    route(endpoints.recordCash, ({ ctx, actor, params, body }) =>
      recordCash(ctx, actor, params.id, body),
    ),
  ],
};

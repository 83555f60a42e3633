import { placeEndpoints as endpoints } from '@dlt/domain/contract/places';
import { languageOf } from '../../http/language';
import { wholeList } from '../../http/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { tileRoute } from './tileRoute';

export const placesFeature: Feature = {
  routes: [
    route(endpoints.getRegion, ({ ctx: { region } }) => ({ ...region, version: region.version() })),
    tileRoute,
    route(endpoints.searchPlaces, ({ ctx, query: { q, lat, lon } }) => {
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return wholeList(ctx.region.places().search(q, near));
    }),
    route(endpoints.nearestPlace, ({ ctx, request, query }) =>
      ctx.region.pins().placeAt(query, languageOf(request)),
    ),
  ],
};

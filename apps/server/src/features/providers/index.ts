import { endpoints } from '@dlt/domain/contract';
import { found } from '../../http/refusal';
import { route, uploadRoute } from '../../http/route';
import { todayIn } from '../../runtime/today';
import type { Feature } from '../feature';
import { apply } from './apply';
import { expiryDeadline } from './expiry';
import { changeTerms, myProfile } from './profile';
import { decide } from './review/decide';
import { fileOn } from './review/file';
import { selectDecisions, selectProviders, selectQueue } from './review/lists';
import { receivePhoto } from './uploads/receive';
import { selectVisiblePhoto } from './uploads/queries';
import { purgeUnusedUploads, storePhoto } from './uploads/service';

export const providersFeature: Feature = {
  routes: [
    uploadRoute(endpoints.upload, receivePhoto, ({ ctx, actor, body }) =>
      storePhoto(ctx, actor, body),
    ),
    route(endpoints.getUpload, async ({ ctx, actor, params, reply }) => {
      const { jpeg, forCustomers } = found(await selectVisiblePhoto(ctx.db, actor, params.id));
      reply.header('cache-control', forCustomers ? 'private, max-age=86400' : 'no-store');
      return jpeg;
    }),
    route(endpoints.getMyProvider, ({ ctx, actor }) => myProfile(ctx, actor)),
    route(endpoints.apply, ({ ctx, actor, body }) => apply(ctx, actor, body)),
    route(endpoints.changeTerms, ({ ctx, actor, body }) => changeTerms(ctx, actor, body)),

    route(endpoints.listApplications, ({ ctx, query }) => selectQueue(ctx.db, query)),
    route(endpoints.listProviders, ({ ctx, query }) =>
      selectProviders(ctx.db, query, todayIn(ctx)),
    ),
    route(endpoints.getProviderFile, ({ ctx, params }) => fileOn(ctx, params.userId)),
    route(endpoints.reviewProvider, ({ ctx, actor, params, body }) =>
      decide(ctx, actor, params.userId, body),
    ),
    route(endpoints.listDecisions, ({ ctx, query }) => selectDecisions(ctx.db, query)),
  ],
  deadlines: [expiryDeadline],
  chores: [purgeUnusedUploads],
};

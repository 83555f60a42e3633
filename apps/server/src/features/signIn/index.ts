import { endpoints } from '@dlt/domain/contract';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { deleteOtherSessions, deleteSession } from './queries';
import { openSession } from './sessions';

export const signInFeature: Feature = {
  routes: [
    route(endpoints.beginSignIn, async ({ ctx, query, reply }) => {
      reply.header('location', await ctx.issuer.authorizationUrl(query));
    }),
    route(endpoints.redeemCode, async ({ ctx, body }) => ({
      idToken: await ctx.issuer.redeem(body),
    })),
    route(endpoints.openSession, async ({ ctx, body }) =>
      openSession(ctx, await ctx.issuer.subjectOf(body.idToken)),
    ),
    route(endpoints.closeSession, ({ ctx, tokenHash }) => deleteSession(ctx.db, tokenHash)),
    route(endpoints.closeOtherSessions, ({ ctx, actor, tokenHash }) =>
      deleteOtherSessions(ctx.db, actor.id, tokenHash),
    ),
  ],
};

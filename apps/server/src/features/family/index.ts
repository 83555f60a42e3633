import { familyEndpoints as endpoints } from '@dlt/domain/contract/family';
import { DAY } from '@dlt/domain/time';
import { familyLinks } from '../../db/schema/family';
import { admit } from '../../http/gate';
import { wholeList } from '../../http/paging';
import { poll } from '../../http/poll';
import { route } from '../../http/route';
import { purgeAfter } from '../../runtime/deadlines';
import type { Feature } from '../feature';
import { accept, dismiss, invite } from './invitations';
import { endLink, linksOf, setSharing } from './links';
import { ownerLocation } from './location';

export const familyFeature: Feature = {
  routes: [
    route(endpoints.listFamilyLinks, ({ ctx, actor }) => linksOf(ctx, actor).then(wholeList)),
    route(endpoints.inviteFamily, ({ ctx, actor, body }) => invite(ctx, actor, body.invitePhone)),
    route(endpoints.acceptInvitation, ({ ctx, actor, params, body }) =>
      accept(ctx, actor, params.id, body.code),
    ),
    route(endpoints.dismissInvitation, ({ ctx, actor, params }) => dismiss(ctx, actor, params.id)),
    route(endpoints.setSharing, ({ ctx, actor, params, body }) =>
      setSharing(ctx, actor, params.id, body),
    ),
    route(endpoints.endFamilyLink, ({ ctx, actor, params }) => endLink(ctx, actor, params.id)),
    route(endpoints.getFamilyLocation, (call) => {
      const { ctx, tokenHash, params } = call;
      return poll(call, `family-link:${params.id}`, async () =>
        ownerLocation(ctx, await admit(ctx, tokenHash, 'user'), params.id),
      );
    }),
  ],
  // An ended link outlasts the stored replies that quote it, so that a deletion can find them.
  chores: [purgeAfter(familyLinks.endsAt, DAY)],
};

import { notificationEndpoints as endpoints } from '@dlt/domain/contract/notifications';
import { admit } from '../../http/gate';
import { poll } from '../../http/poll';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { retryDeadline } from './delivery';
import { markRead, readInbox } from './inbox';

export const notificationsFeature: Feature = {
  routes: [
    route(endpoints.listNotifications, (call) => {
      const { ctx, actor, tokenHash, query } = call;
      return poll(call, `inbox:${actor.id}`, async () =>
        readInbox(ctx, await admit(ctx, tokenHash, 'user'), query),
      );
    }),
    route(endpoints.markRead, ({ ctx, actor, body }) => markRead(ctx, actor, body.ids)),
  ],
  deadlines: [retryDeadline],
};

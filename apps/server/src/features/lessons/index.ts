import { endpoints } from '@dlt/domain/contract';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { bookLesson } from './booking';
import { deleteFeed } from './calendarFeed/queries';
import { feedStatus, readFeed, renewFeed } from './calendarFeed/service';
import { changeLesson } from './changing';
import { instructorPage, listInstructors } from './instructors';
import { listStarts } from './starts';

export const lessonsFeature: Feature = {
  routes: [
    route(endpoints.listInstructors, ({ ctx, actor, query }) => listInstructors(ctx, actor, query)),
    route(endpoints.getInstructor, ({ ctx, actor, params, query }) =>
      instructorPage(ctx, actor, params.id, query),
    ),
    route(endpoints.listStarts, ({ ctx, actor, params, query }) =>
      listStarts(ctx, actor, params.id, query),
    ),

    route(endpoints.bookLesson, ({ ctx, actor, body }) => bookLesson(ctx, actor, body)),
    route(endpoints.changeLesson, ({ ctx, actor, params, body }) =>
      changeLesson(ctx, actor, params.id, body),
    ),

    route(endpoints.getCalendarFeed, ({ ctx, actor }) => feedStatus(ctx, actor)),
    route(endpoints.renewCalendarFeed, ({ ctx, actor }) => renewFeed(ctx, actor)),
    route(endpoints.revokeCalendarFeed, ({ ctx, actor }) => deleteFeed(ctx.db, actor.id)),
    route(endpoints.readCalendarFeed, ({ ctx, params, reply }) => {
      reply.header('cache-control', 'private, no-store');
      return readFeed(ctx, params.secret);
    }),
  ],
};

import { availabilityEndpoints as endpoints } from '@dlt/domain/contract/availability';
import { spanOf } from '@dlt/domain/spans';
import { wholeList } from '../../http/paging';
import { route } from '../../http/route';
import type { Feature } from '../feature';
import { addDaysOff, listDaysOff, removeDaysOff } from './daysOff';
import { runOf, weekOf } from './diary';
import { selectWeeklyHours } from './hoursQueries';
import { remindToLeave } from './leaveReminders';
import { addEntry, removeEntry, replaceEntry } from './privateEntries';
import { addTime, listSlots, removeSlot, removeTime } from './slots';
import { rollWeeklyHours, setWeeklyHours } from './weeklyHours';

export const availabilityFeature: Feature = {
  deadlines: [rollWeeklyHours, remindToLeave],
  routes: [
    route(endpoints.listSlots, ({ ctx, actor, query }) => listSlots(ctx, actor, query)),
    route(endpoints.addSlot, ({ ctx, actor, body }) =>
      addTime(ctx, actor, spanOf(body.start, body.end)),
    ),
    route(endpoints.removeSlot, ({ ctx, actor, params }) => removeSlot(ctx, actor, params.id)),
    route(endpoints.removeTime, ({ ctx, actor, query }) =>
      removeTime(ctx, actor, spanOf(query.start, query.end)),
    ),

    route(endpoints.getWeeklyHours, async ({ ctx, actor }) => ({
      hours: await selectWeeklyHours(ctx.db, actor.id),
    })),
    route(endpoints.setWeeklyHours, async ({ ctx, actor, body }) => {
      await setWeeklyHours(ctx, actor, body.hours);
      return body;
    }),

    route(endpoints.listDaysOff, ({ ctx, actor }) => listDaysOff(ctx, actor).then(wholeList)),
    route(endpoints.addDaysOff, ({ ctx, actor, body }) => addDaysOff(ctx, actor, body)),
    route(endpoints.removeDaysOff, ({ ctx, actor, params }) =>
      removeDaysOff(ctx, actor, params.id),
    ),

    route(endpoints.addPrivateEntry, ({ ctx, actor, body }) => addEntry(ctx, actor, body)),
    route(endpoints.replacePrivateEntry, ({ ctx, actor, params, body }) =>
      replaceEntry(ctx, actor, params.id, body),
    ),
    route(endpoints.removePrivateEntry, ({ ctx, actor, params, query }) =>
      removeEntry(ctx, actor, params.id, query.extent),
    ),

    route(endpoints.getDiary, ({ ctx, actor, query }) => weekOf(ctx, actor, query.date)),
    route(endpoints.getRun, ({ ctx, actor, query }) => runOf(ctx, actor, query).then(wholeList)),
  ],
};

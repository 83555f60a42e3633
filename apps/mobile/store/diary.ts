import { requestFor } from '@dlt/domain/contract/client';
import { join, spanOf, subtract, type Span } from '@dlt/domain/spans';
import { api } from './api';
import { read, write } from './endpoints';

export interface TimeEdit {
  action: 'add' | 'remove';
  spans: Span[];
}

export function asSent({ start, end }: Span): { start: string; end: string } {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

const diaryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDiary: read(build, 'getDiary', ['Diary']),
    getWeeklyHours: read(build, 'getWeeklyHours', ['Diary']),
    setWeeklyHours: write(build, 'setWeeklyHours', ['Diary']),
    listDaysOff: read(build, 'listDaysOff', ['Diary']),
    addDaysOff: write(build, 'addDaysOff', ['Diary']),
    removeDaysOff: write(build, 'removeDaysOff', ['Diary']),
    addPrivateEntry: write(build, 'addPrivateEntry', ['Diary']),
    replacePrivateEntry: write(build, 'replacePrivateEntry', ['Diary']),
    removePrivateEntry: write(build, 'removePrivateEntry', ['Diary']),
    getCalendarFeed: read(build, 'getCalendarFeed', ['CalendarFeed']),
    renewCalendarFeed: write(build, 'renewCalendarFeed', ['CalendarFeed']),
    revokeCalendarFeed: write(build, 'revokeCalendarFeed', ['CalendarFeed']),
  }),
});

export const {
  useGetDiaryQuery,
  useGetWeeklyHoursQuery,
  useSetWeeklyHoursMutation,
  useListDaysOffQuery,
  useAddDaysOffMutation,
  useRemoveDaysOffMutation,
  useAddPrivateEntryMutation,
  useReplacePrivateEntryMutation,
  useRemovePrivateEntryMutation,
  useGetCalendarFeedQuery,
  useRenewCalendarFeedMutation,
  useRevokeCalendarFeedMutation,
} = diaryApi;

export const { useEditTimeMutation } = diaryApi.injectEndpoints({
  endpoints: (build) => ({
    editTime: build.mutation<null, TimeEdit>({
      async queryFn({ action, spans }, _api, _options, send) {
        for (const span of spans.map(asSent)) {
          const { error } = await send(
            action === 'add'
              ? requestFor('addSlot', { body: span })
              : requestFor('removeTime', { query: span }),
          );
          if (error) return { error };
        }
        return { data: null };
      },
      // The grid follows the finger at once, and goes back if the server refuses.
      async onQueryStarted({ action, spans }, { dispatch, getState, queryFulfilled }) {
        const patches = diaryApi.util.selectCachedArgsForQuery(getState(), 'getDiary').map((arg) =>
          dispatch(
            diaryApi.util.updateQueryData('getDiary', arg, (week) => {
              const open = week.open.map(({ start, end }) => spanOf(start, end));
              const edited = action === 'add' ? join([...open, ...spans]) : subtract(open, spans);
              week.open = edited.map(asSent);
            }),
          ),
        );
        await queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
      },
      invalidatesTags: ['Diary'],
    }),
  }),
});

import { api } from './api';
import { read, readPages, write } from './endpoints';

export const { useGetCashWeekQuery, useUnsettledPagesInfiniteQuery, useRecordCashMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getCashWeek: read(build, 'getCashWeek', ['Cash']),
      unsettledPages: readPages(build, 'listUnsettled', ['Cash']),
      recordCash: write(build, 'recordCash', ['Cash', 'Trips']),
    }),
  });

import { MAX_WAIT_SECONDS } from '@dlt/domain/contract/values';
import { api } from './api';
import { readLive, readPages, write } from './endpoints';

export const { useLiveInboxQuery, useInboxPagesInfiniteQuery, useMarkReadMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      liveInbox: readLive(build, 'listNotifications', MAX_WAIT_SECONDS),
      inboxPages: readPages(build, 'listNotifications', ['Inbox']),
      markRead: write(build, 'markRead', ['Inbox']),
    }),
  });

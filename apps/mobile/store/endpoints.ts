import type { EndpointName, Input, Reply } from '@dlt/domain/contract';
import { requestFor } from '@dlt/domain/contract/client';
import { SECOND } from '@dlt/domain/time';
import type {
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
  EndpointBuilder,
} from '@reduxjs/toolkit/query';
import { callApi, REQUEST_TIMEOUT } from '@/config/http';
import { takePollTurn } from '@/config/pollTurns';
import { session } from '@/config/session';
import { failureOf, isFinal } from '@/utils/failure';
import { api, type SendRequest, type Tag } from './api';

type Build = EndpointBuilder<SendRequest, Tag, 'api'>;
type Arg<Name extends EndpointName> = keyof Input<Name> extends never ? void : Input<Name>;
type Read<Name extends EndpointName> = QueryDefinition<
  Arg<Name>,
  SendRequest,
  Tag,
  Reply<Name>,
  'api'
>;

/** For positions and offers, whose answers also change with time alone, which wakes no poll. */
export const SHORT_WAIT_SECONDS = 5;
const POLL_RETRY_DELAY = 2 * SECOND;

function withQuery<Name extends EndpointName>(arg: Arg<Name>, more: object = {}): Input<Name> {
  const input = (arg ?? {}) as { query?: object };
  return { ...input, query: { ...input.query, ...more } } as Input<Name>;
}

const cursorOf = (reply: unknown): string | undefined =>
  (reply as { cursor: string | null } | undefined)?.cursor ?? undefined;

/** A query for an endpoint of the contract, fetched again when one of its tags is invalidated. */
export function read<Name extends EndpointName>(
  build: Build,
  name: Name,
  providesTags: Tag[] = [],
): Read<Name> {
  return build.query<Reply<Name>, Arg<Name>>({
    query: (arg) => requestFor(name, withQuery(arg)),
    providesTags,
  });
}

/** A mutation. Its tags are invalidated on a refusal too, which often means that our copy is old. */
export function write<Name extends EndpointName>(
  build: Build,
  name: Name,
  invalidatesTags: Tag[] = [],
): MutationDefinition<Arg<Name>, SendRequest, Tag, Reply<Name>, 'api'> {
  return build.mutation<Reply<Name>, Arg<Name>>({
    query: (arg) => requestFor(name, withQuery(arg)),
    invalidatesTags,
  });
}

/** A list that is fetched a page at a time. */
export function readPages<Name extends EndpointName>(
  build: Build,
  name: Name,
  providesTags: Tag[] = [],
): InfiniteQueryDefinition<Arg<Name>, string, SendRequest, Tag, Reply<Name>, 'api'> {
  return build.infiniteQuery<Reply<Name>, Arg<Name>, string>({
    query: ({ queryArg, pageParam }) =>
      requestFor(name, withQuery(queryArg, { cursor: pageParam || undefined })),
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: cursorOf },
    providesTags,
  });
}

/** A query that stays current through waiting polls, for as long as a component shows it. */
export function readLive<Name extends EndpointName>(
  build: Build,
  name: Name,
  wait: number,
  tags: Tag[] = [],
): Read<Name> {
  const ownTag = (arg: Arg<Name>): { type: Tag; id: string } => ({
    type: 'Poll',
    id: requestFor(name, withQuery(arg)).url,
  });

  return build.query<Reply<Name>, Arg<Name>>({
    query: (arg) => requestFor(name, withQuery(arg)),
    providesTags: (_reply, _failure, arg) => [...tags, ownTag(arg)],
    keepUnusedDataFor: 0,
    async onCacheEntryAdded(
      arg,
      { cacheDataLoaded, cacheEntryRemoved, getCacheEntry, updateCachedData, dispatch },
    ) {
      const watcher = session.get();
      const unwatched = new AbortController();
      void cacheEntryRemoved.then(() => unwatched.abort());
      const pause = (): Promise<void> =>
        new Promise((resolve) => setTimeout(resolve, POLL_RETRY_DELAY));
      // Only the query itself can put a failure in the cache, or take one out.
      const fetchAfresh = (): unknown => dispatch(api.util.invalidateTags([ownTag(arg)]));
      await Promise.race([cacheDataLoaded.catch(() => {}), pause()]);

      while (!unwatched.signal.aborted && session.get() === watcher) {
        const { data, error } = getCacheEntry();
        try {
          const reply = await takePollTurn((mayWait) =>
            callApi(name, withQuery(arg, { after: cursorOf(data), wait: mayWait ? wait : 0 }), {
              signal: unwatched.signal,
              timeout: wait * SECOND + REQUEST_TIMEOUT,
            }),
          );
          updateCachedData(() => reply);
          if (data && !error) continue;
          fetchAfresh();
        } catch (failed) {
          if (!error && isFinal(failureOf(failed))) fetchAfresh();
        }
        await pause();
      }
    },
  });
}

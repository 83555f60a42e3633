import type { ApiRequest } from '@dlt/domain/contract/client';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { randomUUID } from 'expo-crypto';
import { http } from '@/config/http';
import { failureOf, isFinal, type Failure } from '@/utils/failure';

// A POST keeps its key until it is answered or another follows, so a double tap or a retry has one effect.
let unanswered: { request: string; key: string } | undefined;

function idempotencyKeyFor({ url, body }: ApiRequest): string {
  const request = JSON.stringify([url, body]);
  if (unanswered?.request !== request) unanswered = { request, key: randomUUID() };
  return unanswered.key;
}

export type SendRequest = BaseQueryFn<ApiRequest, unknown, Failure>;

const sendRequest: SendRequest = async (request, { signal }) => {
  const { method, url, body } = request;
  const key = method === 'POST' ? idempotencyKeyFor(request) : undefined;
  const result = await http
    .request({ method, url, data: body, signal, headers: { 'Idempotency-Key': key } })
    .then(
      ({ data }) => ({ data: data as unknown }),
      (error: unknown) => ({ error: failureOf(error) }),
    );
  if (unanswered?.key === key && ('data' in result || isFinal(result.error)))
    unanswered = undefined;
  return result;
};

const TAGS = [
  'Me',
  'Preferences',
  'Provider',
  'Pickups',
  'Trips',
  'Offers',
  'Instructors',
  'Diary',
  'CalendarFeed',
  'Cash',
  'Family',
  'Inbox',
  'Operator',
  'Poll',
] as const;
export type Tag = (typeof TAGS)[number];

/** Each feature's file in this folder adds its own endpoints. */
export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

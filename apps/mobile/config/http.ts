import type { EndpointName, Input, Reply } from '@dlt/domain/contract';
import { requestFor } from '@dlt/domain/contract/client';
import { create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { observable } from '@/utils/observable';
import { API_URL } from './apiUrl';
import { i18n } from './i18n';
import { setServerTime } from './serverClock';
import { endSession, loadSession, session } from './session';

export const REQUEST_TIMEOUT = 12_000;

/** Whether our server answered the latest request. */
export const serverReachable = observable(true);

export const http = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT });

http.interceptors.request.use(async (request) => {
  const current = await loadSession();
  if (current) request.headers.Authorization = `Bearer ${current.token}`;
  request.headers['Accept-Language'] = i18n.language;
  return request;
});

function noteAnswer(response: AxiosResponse | undefined): void {
  // A proxy's error page or a captive portal does not carry our clock.
  const serverTime: unknown = response?.headers['x-server-time'];
  serverReachable.set(typeof serverTime === 'string');
  if (!response || typeof serverTime !== 'string') return;

  setServerTime(serverTime);
  const isPresentSession =
    response.config.headers.Authorization === `Bearer ${session.get()?.token}`;
  if (response.status === 401 && isPresentSession) void endSession();
}

http.interceptors.response.use(
  (response) => {
    noteAnswer(response);
    return response;
  },
  (error: unknown) => {
    if (isAxiosError(error) && !isCancel(error as unknown)) noteAnswer(error.response);
    throw error;
  },
);

/** Calls the API directly, for code that runs outside the store, such as a background task. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input?: Input<Name>,
  config?: AxiosRequestConfig,
): Promise<Reply<Name>> {
  const { method, url, body } = requestFor(name, input);
  return (await http.request({ method, url, data: body, ...config })).data as Reply<Name>;
}

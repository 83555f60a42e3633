import type { ErrorReply } from '@dlt/domain/contract/values';
import { isAxiosError } from 'axios';
import { i18n } from '@/config/i18n';

/** The server's refusal with its HTTP status, which is 0 when there was no answer. */
export interface Failure extends ErrorReply {
  status: number;
}

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' && error !== null && 'status' in error && 'code' in error;

/** Any error, as something fit to show. */
export function failureOf(error: unknown): Failure {
  if (isAxiosError<ErrorReply | undefined>(error)) {
    const { response } = error;
    return response?.data?.code
      ? { ...response.data, status: response.status }
      : { status: 0, code: 'no_connection', message: i18n.t('common.noConnectionHelp') };
  }
  return isFailure(error)
    ? error
    : { status: 0, code: 'unexpected', message: i18n.t('common.unexpected') };
}

/** The server has decided, so that asking again would not help. */
export const isFinal = ({ status }: Failure): boolean =>
  status >= 400 && status < 500 && status !== 429;

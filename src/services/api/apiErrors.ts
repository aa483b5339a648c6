import { AxiosError, isAxiosError } from 'axios';

import { i18n } from '@/i18n/i18n';

import type { Refusal } from './generated/types.gen';

export type ErrorKind = 'refusal' | 'timeout' | 'unreachable' | 'unexpected';

const TIMEOUT_CODES: (string | undefined)[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Returns the `{code, message}` body of a 4xx response, or undefined for any other failure. */
export function getRefusal(error: unknown): Refusal | undefined {
  if (!isAxiosError<Refusal | undefined>(error) || !error.response) return undefined;
  const { status, data } = error.response;
  // A proxy or a captive portal can answer with any body.
  return status < 500 && typeof data?.code === 'string' ? data : undefined;
}

export function getErrorKind(error: unknown): ErrorKind {
  if (getRefusal(error)) return 'refusal';
  if (!isAxiosError(error) || error.response) return 'unexpected';
  return TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'unreachable';
}

/** Returns a sentence for the user: the server's own message for a refusal. */
export function getErrorMessage(error: unknown): string {
  const kind = getErrorKind(error);
  return getRefusal(error)?.message ?? i18n.t(`errors.${kind === 'refusal' ? 'unexpected' : kind}`);
}

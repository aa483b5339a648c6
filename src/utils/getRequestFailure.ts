import { AxiosError, isAxiosError } from 'axios';
import { t } from 'i18next';
import { z } from 'zod';

export interface RequestFailure {
  kind: 'timeout' | 'unreachable' | 'refusal' | 'unexpected';
  /** Text for the user. For a refusal, it is the server's message. */
  message: string;
  /** The server's error code, such as `FULL`. Only a refusal has one. */
  code?: string;
  status?: number;
}

const refusalSchema = z.object({ code: z.string(), message: z.string() });
const timeoutCodes: (string | undefined)[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/** Classifies the error of a query or mutation. */
export function getRequestFailure(error: unknown): RequestFailure {
  if (!isAxiosError(error)) {
    return { kind: 'unexpected', message: t('ui:failures.unexpected.message') };
  }
  if (!error.response) {
    const kind = timeoutCodes.includes(error.code) ? 'timeout' : 'unreachable';
    return { kind, message: t(`ui:failures.${kind}.message`) };
  }

  const { status } = error.response;
  const refusal = refusalSchema.safeParse(error.response.data);
  if (refusal.success && status !== 500) return { kind: 'refusal', status, ...refusal.data };
  return { kind: 'unexpected', status, message: t('ui:failures.unexpected.message') };
}

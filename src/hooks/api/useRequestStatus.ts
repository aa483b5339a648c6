import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/apiErrors';

export interface RequestStatus {
  busy: boolean;
  disabledReason: string | undefined;
  error: string | undefined;
}

/** Returns a mutation's state as the props of a `ConfirmationSheet`. */
export function useRequestStatus(mutation: { isPending: boolean; error: Error | null }): RequestStatus {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return {
    busy: mutation.isPending,
    disabledReason: isOnline ? undefined : t('needsConnection'),
    error: mutation.error ? getErrorMessage(mutation.error) : undefined,
  };
}

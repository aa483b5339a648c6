import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { getErrorMessage } from '@/services/api/apiErrors';
import { startPayoutOnboarding } from '@/services/api/generated/sdk.gen';

export interface PayoutOnboarding {
  startOnboarding: () => void;
  isStarting: boolean;
  errorMessage: string | undefined;
}

/** Opens the payment service's page in the system browser. Queries refetch when the user comes back. */
export function usePayoutOnboarding(): PayoutOnboarding {
  const { t } = useTranslation('earnings');
  const { openUrl } = useDeviceServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const { data } = await startPayoutOnboarding();
      await openUrl(data.url);
    },
    meta: { invalidates: ['getEarnings', 'getCurrentUser'] },
  });

  function describeError(): string {
    return isAxiosError(error) ? getErrorMessage(error) : t('account.browserFailed');
  }

  return {
    startOnboarding: () => mutate(),
    isStarting: isPending,
    errorMessage: error ? describeError() : undefined,
  };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { storeOwnedProject } from '@/hooks/ownedProjects/storeOwnedProject';
import { i18n } from '@/i18n/i18n';
import { getRefusal } from '@/services/api/apiErrors';
import { publishProject } from '@/services/api/generated/sdk.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { getPaymentOutcome, hasOpenCharge, type PaymentOutcome } from '@/utils/paymentOutcome';

interface ProjectPayment {
  outcome: PaymentOutcome | undefined;
  /** A failure that is not the payment's own, such as a draft that changed on another phone. */
  errorMessage: string | undefined;
  isPaying: boolean;
  startPayment: () => void;
  resetAttempt: () => void;
}

/** Pays for the revision on screen. Paying again is safe: the server reuses that revision's open charge. */
export function useProjectPayment(project: OwnedProject): ProjectPayment {
  const queryClient = useQueryClient();
  const { openUrl } = useDeviceServices();
  const path = { id: project.id };
  const checkout = useMutation({ mutationFn: (url: string) => openUrl(url) });
  const payment = useMutation({
    mutationFn: async () => (await publishProject({ path, body: { revision: project.revision } })).data,
    onMutate: () => checkout.reset(),
    onSuccess: (result) => {
      storeOwnedProject(queryClient, result);
      if (result.paymentUrl !== null) checkout.mutate(result.paymentUrl);
    },
    meta: { invalidates: ['getOwnedProject'] },
  });

  const refusal = getRefusal(payment.error);
  const refusalMessage = refusal?.code === 'PAYMENT_DECLINED' ? undefined : refusal?.message;
  const hasNoResponse = payment.isError && !refusal;

  function getOutcome(): PaymentOutcome | undefined {
    if (refusal?.code === 'PAYMENT_DECLINED') return 'declined';
    const storedOutcome = getPaymentOutcome(project);
    // After a lost reply, a stored decline can belong to an earlier attempt.
    return hasNoResponse && !hasOpenCharge(project) ? 'unknown' : storedOutcome;
  }

  return {
    outcome: getOutcome(),
    errorMessage: checkout.isError ? i18n.t('editor:funding.browserFailed') : refusalMessage,
    isPaying: payment.isPending,
    startPayment: () => payment.mutate(),
    resetAttempt: () => {
      payment.reset();
      checkout.reset();
    },
  };
}

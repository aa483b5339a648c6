import { useMutation } from '@tanstack/react-query';

import { useStoreApplication } from '@/hooks/answers/useStoreApplication';
import { useConfirmedAction, type ConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { withdrawApplicationMutation } from '@/services/api/generated/@tanstack/react-query.gen';

/** Pass the returned `sheetProps` to `WithdrawSheet`. */
export function useWithdrawApplication(applicationId: string, onWithdrawn?: () => void): ConfirmedAction {
  const storeApplication = useStoreApplication();
  const { mutateAsync } = useMutation({
    ...withdrawApplicationMutation(),
    onSuccess: storeApplication,
    meta: { invalidates: ['listApplications', 'getApplication', 'getProject', 'searchProjects'] },
  });
  return useConfirmedAction(() => mutateAsync({ path: { id: applicationId } }), onWithdrawn);
}

import type { ReactElement } from 'react';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { getErrorMessage } from '@/services/api/apiErrors';

interface StepFooterProps {
  label: string;
  mutation: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** The main button of a sign-in or set-up step, with the state of the request that it sends. */
export function StepFooter({ label, mutation, onPress }: StepFooterProps): ReactElement {
  const offlineReason = useOfflineReason();

  return (
    <ActionFooter
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      disabledReason={offlineReason}
    >
      <Button
        label={label}
        onPress={onPress}
        busy={mutation.isPending}
        disabled={offlineReason !== undefined}
      />
    </ActionFooter>
  );
}

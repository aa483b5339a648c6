import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorMessage } from '@/services/api/apiErrors';

interface SubmitFooterProps {
  label: string;
  mutation: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** The main button of a sign-in or set-up step, with the state of the request that it sends. */
export function SubmitFooter({ label, mutation, onPress }: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ActionFooter
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      disabledReason={isOnline ? undefined : t('needsConnection')}
    >
      <Button label={label} onPress={onPress} busy={mutation.isPending} disabled={!isOnline} />
    </ActionFooter>
  );
}

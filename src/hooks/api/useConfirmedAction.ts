import { useState } from 'react';

import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { getErrorMessage } from '@/services/api/apiErrors';

/** The props of a sheet that confirms a request. */
export interface ConfirmationProps<Input = void> {
  visible: boolean;
  busy: boolean;
  error: string | undefined;
  disabledReason: string | undefined;
  onConfirm: (input: Input) => void;
  onClose: () => void;
}

export interface ConfirmedAction<Input = void> {
  openSheet: () => void;
  sheetProps: ConfirmationProps<Input>;
}

/** Runs `sendRequest` from a sheet, which closes on success and shows the message of a failure. */
export function useConfirmedAction<Input = void>(
  sendRequest: (input: Input) => Promise<unknown>,
  onSuccess?: () => void,
): ConfirmedAction<Input> {
  const offlineReason = useOfflineReason();
  const [status, setStatus] = useState<'closed' | 'open' | 'busy'>('closed');
  const [error, setError] = useState<string>();

  async function confirmAction(input: Input): Promise<void> {
    setStatus('busy');
    setError(undefined);
    try {
      await sendRequest(input);
    } catch (requestError) {
      setStatus('open');
      setError(getErrorMessage(requestError));
      return;
    }
    setStatus('closed');
    onSuccess?.();
  }

  return {
    openSheet: () => {
      setError(undefined);
      setStatus('open');
    },
    sheetProps: {
      visible: status !== 'closed',
      busy: status === 'busy',
      error,
      disabledReason: offlineReason,
      onConfirm: (input) => void confirmAction(input),
      onClose: () => {
        if (status !== 'busy') setStatus('closed');
      },
    },
  };
}

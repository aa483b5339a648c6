import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getHelpOptions } from '@/services/api/generated/@tanstack/react-query.gen';

interface SupportContact {
  supportEmail: string | undefined;
  /** Opens the mail app with a new message to support. */
  contactSupport: (subject: string) => void;
  /** Why the last `contactSupport` call failed, in the user's words. */
  errorMessage: string | undefined;
}

// The support address is a server setting, and several screens read it.
const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useSupportContact(): SupportContact {
  const { t } = useTranslation('help');
  const { data, refetch } = useQuery({ ...getHelpOptions(), staleTime: STALE_TIME_MS });
  const [errorMessage, setErrorMessage] = useState<string>();

  async function openMailApp(subject: string): Promise<void> {
    setErrorMessage(undefined);
    const email = (data ?? (await refetch()).data)?.supportEmail;
    if (email === undefined) {
      setErrorMessage(t('support.unavailable'));
      return;
    }
    try {
      await openURL(`mailto:${email}?subject=${encodeURIComponent(subject)}`);
    } catch {
      setErrorMessage(t('support.noMailApp', { email }));
    }
  }

  return {
    supportEmail: data?.supportEmail,
    contactSupport: (subject) => void openMailApp(subject),
    errorMessage,
  };
}

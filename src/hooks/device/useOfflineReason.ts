import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';

/** The `disabledReason` of an action that needs the server. Undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('needsConnection');
}

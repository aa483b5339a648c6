import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/device/useIsOnline';
import { getErrorKind, getErrorMessage } from '@/services/api/apiErrors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

const failureIcons = {
  timeout: Unplug,
  unreachable: Unplug,
  offline: WifiOff,
  refusal: CircleAlert,
  unexpected: CircleAlert,
};

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  const kind = isOnline ? getErrorKind(error) : 'offline';

  return (
    <EmptyState
      icon={failureIcons[kind]}
      tone="warning"
      title={t(`errorTitles.${kind}`)}
      message={kind === 'refusal' ? getErrorMessage(error) : t(`errorMessages.${kind}`)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

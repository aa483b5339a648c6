import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRequestFailure } from '@/utils/getRequestFailure';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  isOffline?: boolean;
  onRetry: () => void;
}

const failureIcons = {
  timeout: Unplug,
  unreachable: Unplug,
  offline: WifiOff,
  refusal: CircleAlert,
  unexpected: CircleAlert,
};

export function ErrorState({ error, isOffline = false, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('ui');
  const { kind, message } = isOffline
    ? { kind: 'offline' as const, message: t('failures.offline.message') }
    : getRequestFailure(error);

  return (
    <EmptyState
      icon={failureIcons[kind]}
      tone="warning"
      title={t(`failures.${kind}.title`)}
      message={message}
      action={isOffline ? undefined : { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

interface OfflineBannerProps {
  message?: string;
}

export function OfflineBanner({ message }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      prefix={t('offline.title')}
      message={message ?? t('offline.message')}
    />
  );
}

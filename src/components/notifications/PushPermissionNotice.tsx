import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PushPermission } from '@/services/device/deviceServices';

interface PushPermissionNoticeProps {
  permission: PushPermission;
  onRequestPermission: () => void;
  onOpenSystemSettings: () => void;
}

/** Says what keeps this phone from showing push notifications, and offers the fix. */
export function PushPermissionNotice({
  permission,
  onRequestPermission,
  onOpenSystemSettings,
}: PushPermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation('notifications');

  switch (permission) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Notice
          tone="accent"
          icon={BellRing}
          message={t('settings.undetermined.message')}
          action={{ label: t('settings.undetermined.action'), onPress: onRequestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('settings.denied.title')}
          message={t('settings.denied.message')}
          action={{ label: t('settings.denied.action'), onPress: onOpenSystemSettings }}
        />
      );
    case 'unavailable':
      return <Notice message={t('settings.unavailable')} />;
  }
}

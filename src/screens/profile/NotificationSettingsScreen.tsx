import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDeviceServices } from '@/hooks/device/useDeviceServices';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useNotificationSetting } from '@/hooks/notifications/useNotificationSetting';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import type { RootScreenProps } from '@/navigation/routes';

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const { push } = useDeviceServices();
  const { permission, requestPermission } = usePushPermission();
  const pushSetting = useNotificationSetting('pushEnabled');
  const emailSetting = useNotificationSetting('submissionEmailEnabled');

  function changePushSetting(isEnabled: boolean): void {
    pushSetting.save(isEnabled);
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <ScreenLayout header={<StackHeader title={t('settings.title')} onBack={() => navigation.goBack()} />}>
      {!isOnline && <OfflineBanner message={t('settings.offline')} />}

      <SectionLabel label={t('settings.pushSection')} />
      <ListGroup>
        <SwitchRow
          icon={Bell}
          label={t('settings.push')}
          description={t('settings.pushDescription')}
          value={pushSetting.isEnabled}
          disabled={!isOnline}
          onChange={changePushSetting}
        />
      </ListGroup>
      {pushSetting.errorMessage && <Notice tone="danger" message={pushSetting.errorMessage} />}
      {pushSetting.isEnabled && permission && (
        <PushPermissionNotice
          permission={permission}
          onRequestPermission={requestPermission}
          onOpenSystemSettings={() => void push.openSystemSettings()}
        />
      )}

      <SectionLabel label={t('settings.emailSection')} />
      <ListGroup>
        <SwitchRow
          icon={Mail}
          label={t('settings.submissionEmail')}
          description={t('settings.submissionEmailDescription')}
          value={emailSetting.isEnabled}
          disabled={!isOnline}
          onChange={emailSetting.save}
        />
      </ListGroup>
      {emailSetting.errorMessage && <Notice tone="danger" message={emailSetting.errorMessage} />}
      <AppText variant="secondary" tone="muted">
        {t('settings.footnote')}
      </AppText>
    </ScreenLayout>
  );
}

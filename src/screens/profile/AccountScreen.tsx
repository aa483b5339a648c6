import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountDeletionSheet } from '@/components/profile/AccountDeletionSheet';
import { HiddenProviderList } from '@/components/profile/HiddenProviderList';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackHeader } from '@/components/ui/StackHeader';
import { useToast } from '@/components/ui/useToast';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useAccountDeletion } from '@/hooks/profile/useAccountDeletion';
import { useHiddenProviders } from '@/hooks/profile/useHiddenProviders';
import { useSetProviderHidden } from '@/hooks/profile/useSetProviderHidden';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { HiddenProvider } from '@/services/api/generated/types.gen';
import { formatFullDate } from '@/utils/formatDate';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const showToast = useToast();
  const openDestination = useOpenDestination();
  const hiddenProviders = useHiddenProviders();
  const visibility = useSetProviderHidden();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const accountDeletion = useAccountDeletion(isConfirmingDeletion);

  function showError(error: unknown): void {
    showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  function unhideProvider({ id: providerId, displayName }: HiddenProvider): void {
    // The toast can outlive this screen, and `mutate` drops its callbacks on unmount.
    const toast = {
      message: t('account.hiddenProviders.unhidden', { name: displayName }),
      onUndo: () => void visibility.mutateAsync({ providerId, isHidden: true }).catch(showError),
    };
    visibility.mutateAsync({ providerId, isHidden: false }).then(() => showToast(toast), showError);
  }

  function openPayoutSetup(): void {
    setIsConfirmingDeletion(false);
    openDestination({ screen: 'Earnings' });
  }

  return (
    <ScreenLayout
      header={<StackHeader title={t('account.title')} onBack={() => navigation.goBack()} />}
      onRefresh={hiddenProviders.query.refetch}
    >
      {!isOnline && <OfflineBanner message={t('account.offline')} />}
      <ListGroup>
        <ListItem icon={Mail} title={t('account.signedInAs')} subtitle={user.email} />
        <ListItem
          icon={CalendarDays}
          title={t('account.memberSince')}
          subtitle={formatFullDate(user.createdAt)}
        />
      </ListGroup>
      <Notice icon={ShieldCheck} message={t('account.privacy')} />

      <SectionLabel label={t('account.hiddenProviders.title')} />
      <HiddenProviderList
        providers={hiddenProviders}
        busyProviderId={visibility.isPending ? visibility.variables.providerId : undefined}
        disabled={!isOnline}
        onUnhide={unhideProvider}
      />

      <SectionLabel label={t('deletion.section')} />
      <ListGroup>
        <ListItem
          icon={Trash2}
          iconTone={isOnline ? 'danger' : 'muted'}
          title={t('deletion.action')}
          titleTone="danger"
          subtitle={t('deletion.description')}
          disabled={!isOnline}
          onPress={() => {
            accountDeletion.deletion.reset();
            setIsConfirmingDeletion(true);
          }}
        />
      </ListGroup>
      <AccountDeletionSheet
        {...accountDeletion}
        visible={isConfirmingDeletion}
        disabledReason={offlineReason}
        onSetUpPayouts={openPayoutSetup}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </ScreenLayout>
  );
}

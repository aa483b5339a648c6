import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { PayoutPrompt } from '@/components/payouts/PayoutPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TabHeader } from '@/components/ui/TabHeader';
import { ApplicationRow } from '@/components/work/ApplicationRow';
import { getSupportSubject } from '@/components/work/applicationText';
import { SubmittedSheet } from '@/components/work/SubmittedSheet';
import { WorkSkeleton } from '@/components/work/WorkSkeleton';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useSupportContact } from '@/hooks/help/useSupportContact';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import { useRequestPushPermission } from '@/hooks/notifications/useRequestPushPermission';
import { usePayoutPrompt } from '@/hooks/payouts/usePayoutPrompt';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import type { WorkRow } from '@/hooks/work/buildWorkRows';
import { useCachedApplication } from '@/hooks/work/useApplication';
import { useMyWork } from '@/hooks/work/useMyWork';
import type { ParticipantTabParamList } from '@/navigation/routes';
import { formatCount } from '@/utils/formatNumber';

export function MyWorkScreen({
  route,
  navigation,
}: BottomTabScreenProps<ParticipantTabParamList, 'MyWork'>): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const openDestination = useOpenDestination();
  const isOnline = useIsOnline();
  const bell = useNotificationBell();
  const payoutPrompt = usePayoutPrompt();
  const requestPushPermission = useRequestPushPermission();
  const support = useSupportContact();
  const hasPayoutAccount = useCurrentUser().payoutStatus === 'active';
  const { query, rows, getProgress } = useMyWork();
  const submittedApplication = useCachedApplication(route.params?.submittedApplicationId);
  const hasRows = rows.length > 0;
  const expectsPayout =
    !hasPayoutAccount && rows.some(({ key }) => key === 'submitted' || key === 'approved');

  function closeConfirmation(): void {
    navigation.setParams({ submittedApplicationId: undefined });
    // Asked here, so that the system's dialog does not cover the confirmation.
    requestPushPermission();
  }

  function renderRow({ item: row }: { item: WorkRow }): ReactElement {
    if (row.type === 'section') {
      return (
        <SectionLabel
          label={t('section', { state: t(`states.${row.state}`), total: formatCount(row.total) })}
        />
      );
    }
    const { application } = row;
    const params = { applicationId: application.id };
    return (
      <ApplicationRow
        application={application}
        progress={getProgress(application)}
        onOpen={() => openDestination({ screen: 'ApplicationDetail', params })}
        onContinue={() => openDestination({ screen: 'TaskRunner', params })}
        onContactSupport={() => support.contactSupport(getSupportSubject(application))}
      />
    );
  }

  const header = (
    <>
      <TabHeader
        overline={t('common:roles.participant')}
        title={t('common:tabs.MyWork')}
        actions={<NotificationBell {...bell} />}
      />
      {!isOnline && hasRows && <OfflineBanner />}
      {support.errorMessage !== undefined && <Notice tone="warning" message={support.errorMessage} />}
    </>
  );

  return (
    <ScreenLayout scroll={false} header={header}>
      <PagedList
        // Applications stored on the phone are listed even when the list itself never loaded.
        query={{ ...query, isRefetchError: query.isRefetchError || (hasRows && query.isLoadingError) }}
        items={hasRows || query.data ? rows : undefined}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'section' ? row.type : row.application.state)}
        header={expectsPayout && <PayoutPrompt {...payoutPrompt} />}
        skeleton={<WorkSkeleton />}
        empty={
          <EmptyState
            icon={ClipboardList}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('Explore') }}
          />
        }
      />
      <SubmittedSheet
        application={submittedApplication}
        hasPayoutAccount={hasPayoutAccount}
        onClose={closeConfirmation}
      />
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WithdrawSheet } from '@/components/projects/WithdrawSheet';
import { AnswerList } from '@/components/tasks/AnswerList';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataNotice } from '@/components/ui/StaleDataNotice';
import { ApplicationOverview } from '@/components/work/ApplicationOverview';
import { ApplicationSkeleton } from '@/components/work/ApplicationSkeleton';
import { getSupportSubject } from '@/components/work/applicationText';
import { useSupportContact } from '@/hooks/help/useSupportContact';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { useApplicationDetail } from '@/hooks/work/useApplicationDetail';
import { useWithdrawApplication } from '@/hooks/work/useWithdrawApplication';
import type { RootScreenProps } from '@/navigation/routes';
import type { Application } from '@/services/api/generated/types.gen';

export function ApplicationDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ApplicationDetail'>): ReactElement {
  const { applicationId } = route.params;
  const { t } = useTranslation('work');
  const openDestination = useOpenDestination();
  const hasPayoutAccount = useCurrentUser().payoutStatus === 'active';
  const query = useApplicationDetail(applicationId);
  const withdrawal = useWithdrawApplication(applicationId);
  const support = useSupportContact();
  const application = query.data;

  function renderFooter({ state, payoutStatus }: Application): ReactElement | undefined {
    if (state === 'inProgress') {
      return (
        <ActionFooter direction="row">
          <Button variant="secondary" label={t('detail.withdraw')} onPress={withdrawal.openSheet} />
          <Button
            label={t('continue')}
            onPress={() => navigation.push('TaskRunner', { applicationId })}
            style={styles.continueButton}
          />
        </ActionFooter>
      );
    }
    if (payoutStatus === null || payoutStatus === 'paid') return undefined;
    return (
      <ActionFooter>
        <Button label={t('detail.openEarnings')} onPress={() => openDestination({ screen: 'Earnings' })} />
      </ActionFooter>
    );
  }

  function renderContent(loaded: Application): ReactElement {
    const isWithdrawn = loaded.state === 'withdrawn';
    return (
      <AnswerList
        tasks={isWithdrawn ? [] : loaded.tasks}
        answers={loaded.answers}
        emptyLabel={loaded.submittedAt === null ? t('detail.unanswered') : undefined}
        onRefresh={query.refetch}
        header={
          <>
            <StaleDataNotice query={query} onRetry={query.refetch} />
            <ApplicationOverview
              application={loaded}
              hasPayoutAccount={hasPayoutAccount}
              onContactSupport={() => support.contactSupport(getSupportSubject(loaded))}
            />
            <SectionLabel label={t('detail.answers')} />
            {isWithdrawn && <Notice message={t('detail.answersDeleted')} />}
          </>
        }
      />
    );
  }

  const projectButton = application && (
    <Button
      variant="text"
      label={t('detail.viewProject')}
      onPress={() => navigation.push('ProjectDetail', { projectId: application.projectId })}
    />
  );

  return (
    <ScreenLayout
      scroll={application === undefined}
      header={
        <>
          <StackHeader onBack={() => navigation.goBack()} actions={projectButton} />
          {support.errorMessage !== undefined && <Notice tone="warning" message={support.errorMessage} />}
        </>
      }
      footer={application && renderFooter(application)}
    >
      <QueryContent query={query} skeleton={<ApplicationSkeleton />}>
        {renderContent}
      </QueryContent>
      {application && (
        <WithdrawSheet rewardCents={application.project.rewardCents} {...withdrawal.sheetProps} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  continueButton: { flex: 1 },
});

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ApprovalSheet } from '@/components/review/ApprovalSheet';
import { describeApproval } from '@/components/review/describeApproval';
import { EmptyQueue } from '@/components/review/EmptyQueue';
import { QueueFilter } from '@/components/review/QueueFilter';
import { QueueHeader } from '@/components/review/QueueHeader';
import { SelectionFooter } from '@/components/review/SelectionFooter';
import { SubmissionRow } from '@/components/review/SubmissionRow';
import { Button } from '@/components/ui/Button';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TabHeader } from '@/components/ui/TabHeader';
import { useToast } from '@/components/ui/useToast';
import { useRefetchOnScreenFocus } from '@/hooks/api/useRefetchOnScreenFocus';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useNotificationBell } from '@/hooks/notifications/useNotificationBell';
import { useBatchApproval } from '@/hooks/review/useBatchApproval';
import { useReviewQueue } from '@/hooks/review/useReviewQueue';
import { useSubmissionSelection } from '@/hooks/review/useSubmissionSelection';
import type { ProviderTabParamList } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import { type ApprovalBatch, calculateBatchTotal } from '@/utils/approvalBatch';
import { playSuccessHaptic } from '@/utils/haptics';

type ReviewScreenProps = BottomTabScreenProps<ProviderTabParamList, 'Review'>;

export function ReviewScreen({ route, navigation }: ReviewScreenProps): ReactElement {
  const projectId = route.params?.projectId;
  const { t } = useTranslation(['review', 'common']);
  const rootNavigation = useRootNavigation();
  const isOnline = useIsOnline();
  const offlineReason = useOfflineReason();
  const bell = useNotificationBell();
  const queue = useReviewQueue(projectId);
  const submissions = queue.items ?? [];
  const selection = useSubmissionSelection(submissions);
  const showToast = useToast();
  const approval = useBatchApproval((total) => {
    playSuccessHaptic();
    showToast({ message: describeApproval(total) });
    selection.endSelection();
  });
  useRefetchOnScreenFocus(queue.query.refetch, { enabled: queue.query.isStale });

  const isSelecting = selection.selectedIds !== null;
  const hasProjects = queue.projects.length > 0;
  const selectedBatch: ApprovalBatch = { type: 'selection', submissions: selection.selectedSubmissions };

  function filterByProject(nextProjectId: string | undefined): void {
    selection.endSelection();
    navigation.setParams({ projectId: nextProjectId });
  }

  const header = (
    <>
      <TabHeader
        overline={t('common:roles.provider')}
        title={t('common:tabs.Review')}
        actions={
          <>
            {submissions.length > 0 && (
              <Button
                variant="text"
                label={t(isSelecting ? 'common:actions.cancel' : 'selection.start')}
                onPress={isSelecting ? selection.endSelection : selection.startSelection}
                style={styles.selectButton}
              />
            )}
            <NotificationBell {...bell} />
          </>
        }
      />
      {!isOnline && queue.items && <OfflineBanner />}
      {hasProjects && (
        <QueueFilter
          projects={queue.allProjects}
          selectedProjectId={projectId}
          waitingCount={queue.waitingCount}
          onSelect={filterByProject}
        />
      )}
    </>
  );

  const footer = isSelecting && (
    <SelectionFooter
      total={calculateBatchTotal(selectedBatch)}
      disabledReason={offlineReason}
      onApprove={() => approval.openSheet(selectedBatch)}
    />
  );

  return (
    <ScreenLayout scroll={false} header={header} footer={footer}>
      <PagedList
        key={projectId}
        layout="grouped"
        query={queue.query}
        items={queue.items}

        header={
          hasProjects &&
          submissions.length > 0 && (
            <QueueHeader
              projects={queue.projects}
              dueSoonCount={queue.dueSoonCount}
              onApproveAll={(project) => approval.openSheet({ type: 'project', project })}
            />
          )
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupRow isFirst={index === 0} isLast={index === submissions.length - 1}>
            <SubmissionRow
              submission={item}
              showProjectTitle={projectId === undefined}
              selected={selection.selectedIds?.has(item.id)}
              onOpen={() => rootNavigation.navigate('Submission', { applicationId: item.id, projectId })}
              onToggle={() => selection.toggleSubmission(item.id)}
            />
          </ListGroupRow>
        )}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={7} />
          </Skeleton>
        }
        empty={
          <EmptyQueue isFiltered={projectId !== undefined} onShowAll={() => filterByProject(undefined)} />
        }
      />
      <ApprovalSheet {...approval.sheetProps} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginRight: spacing.sm },
});

import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmissionHeading } from '@/components/review/SubmissionHeading';
import { SubmissionSkeleton } from '@/components/review/SubmissionSkeleton';
import { AnswerList } from '@/components/tasks/AnswerList';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataNotice } from '@/components/ui/StaleDataNotice';
import { useQueuePosition } from '@/hooks/review/useQueuePosition';
import { useSubmission } from '@/hooks/review/useSubmission';
import type { RootScreenProps } from '@/navigation/routes';
import { SubmissionFooter } from '@/screens/provider/submission/SubmissionFooter';

export function SubmissionScreen({ route, navigation }: RootScreenProps<'Submission'>): ReactElement {
  const { applicationId, projectId } = route.params;
  const { t } = useTranslation('review');
  const query = useSubmission(applicationId);
  const { position, waitingCount, nextApplicationId } = useQueuePosition(applicationId, projectId);
  const hasNext = nextApplicationId !== undefined;

  function openNextSubmission(): void {
    if (hasNext) navigation.setParams({ applicationId: nextApplicationId });
    else navigation.goBack();
  }

  const header = (
    <StackHeader
      onBack={() => navigation.goBack()}
      title={
        position === undefined
          ? t('submission.title')
          : t('submission.position', { position, total: waitingCount })
      }
      actions={
        hasNext &&
        position !== undefined && (
          <IconButton icon={SkipForward} label={t('submission.skip')} onPress={openNextSubmission} />
        )
      }
    />
  );

  return (
    // The key gives each submission its own scroll position and rejection reason.
    <ScreenLayout
      key={applicationId}
      header={header}
      footer={
        query.data && (
          <SubmissionFooter submission={query.data} hasNext={hasNext} onContinue={openNextSubmission} />
        )
      }
      scroll={!query.data}
    >
      <QueryContent query={query} skeleton={<SubmissionSkeleton />}>
        {(submission) => (
          <AnswerList
            tasks={submission.state === 'rejected' ? [] : submission.tasks}
            answers={submission.answers}
            onRefresh={query.refetch}
            header={
              <>
                <StaleDataNotice query={query} onRetry={query.refetch} />
                <SubmissionHeading submission={submission} />
              </>
            }
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

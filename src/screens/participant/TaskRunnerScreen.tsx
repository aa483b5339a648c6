import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicationEndedState } from '@/components/tasks/ApplicationEndedState';
import { SaveStatusLabel } from '@/components/tasks/SaveStatusLabel';
import { SubmitFooter } from '@/components/tasks/SubmitFooter';
import { TaskRunner } from '@/components/tasks/TaskRunner';
import { TaskRunnerSkeleton } from '@/components/tasks/TaskRunnerSkeleton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAnswerDraft } from '@/hooks/answers/useAnswerDraft';
import { useHasStorageError, useSaveStatus } from '@/hooks/answers/useSaveStatus';
import { useSubmitApplication } from '@/hooks/answers/useSubmitApplication';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useApplication } from '@/hooks/work/useApplication';
import type { RootScreenProps } from '@/navigation/routes';
import { editAnswer, markSummarySeen } from '@/stores/answers/answerDrafts';
import { playSuccessHaptic } from '@/utils/haptics';

export function TaskRunnerScreen({ route, navigation }: RootScreenProps<'TaskRunner'>): ReactElement {
  const { applicationId } = route.params;
  const { t } = useTranslation('tasks');
  const openDestination = useOpenDestination();
  const isOnline = useIsOnline();
  const query = useApplication(applicationId);
  const draft = useAnswerDraft(applicationId);
  const saveStatus = useSaveStatus(draft?.answers);
  const hasStorageError = useHasStorageError();
  const { submitDraft, isPending, wasAttempted, error } = useSubmitApplication();

  // Derived from the application, so that a Submit whose response was lost is confirmed too.
  const isSubmitConfirmed = wasAttempted && Boolean(query.data?.submittedAt);
  const showConfirmation = useEffectEvent(() => {
    playSuccessHaptic();
    openDestination({ screen: 'MyWork', params: { submittedApplicationId: applicationId } });
  });
  useEffect(() => {
    if (isSubmitConfirmed) showConfirmation();
  }, [isSubmitConfirmed]);

  function renderUnavailableState(): ReactElement {
    const state = query.data?.state;
    if (state !== undefined && state !== 'inProgress') {
      return (
        <ApplicationEndedState state={state} onOpenMyWork={() => openDestination({ screen: 'MyWork' })} />
      );
    }
    if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <TaskRunnerSkeleton />;
  }

  if (!draft) {
    return (
      <ScreenLayout header={<StackHeader backIcon="close" onBack={() => navigation.goBack()} />}>
        {renderUnavailableState()}
      </ScreenLayout>
    );
  }

  return (
    <TaskRunner
      tasks={draft.tasks}
      answers={draft.answers}
      hasSeenSummary={draft.hasSeenSummary}
      status={<SaveStatusLabel status={saveStatus} />}
      notices={
        hasStorageError ? (
          <Notice tone="danger" title={t('storageFailed.title')} message={t('storageFailed.message')} />
        ) : (
          !isOnline && <OfflineBanner message={t('offline')} />
        )
      }
      summaryFooter={
        <SubmitFooter
          tasks={draft.tasks}
          answers={draft.answers}
          isOnline={isOnline}
          isPending={isPending}
          error={error}
          onSubmit={() => submitDraft(draft)}
          onOpenProfile={() => openDestination({ screen: 'Profile' })}
        />
      }
      isLocked={isPending}
      onChange={(task, input) => editAnswer(applicationId, task, input)}
      onLastTaskPassed={() => markSummarySeen(applicationId)}
      onClose={() => navigation.goBack()}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeConditions } from '@/components/eligibility/describeConditions';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDoubleTapGuard } from '@/hooks/device/useDoubleTapGuard';
import type { Task } from '@/services/api/generated/types.gen';
import { getErrorMessage, getRefusal } from '@/services/api/apiErrors';
import type { DraftAnswers } from '@/utils/answers/draftAnswer';
import { isSubmittable } from '@/utils/answers/draftProgress';

interface SubmitFooterProps {
  tasks: Task[];
  answers: DraftAnswers;
  isOnline: boolean;
  isPending: boolean;
  /** The last attempt's failure. */
  error: unknown;
  onSubmit: () => void;
  onOpenProfile: () => void;
}

export function SubmitFooter({
  tasks,
  answers,
  isOnline,
  isPending,
  error,
  onSubmit,
  onOpenProfile,
}: SubmitFooterProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isTapGuarded = useDoubleTapGuard(true);
  const isComplete = isSubmittable(tasks, answers);
  const { code: refusalCode, conditions = [] } = getRefusal(error) ?? {};
  const unmetConditions = describeConditions(conditions.filter(({ status }) => status !== 'met'));
  // The summary marks the answers that INVALID_ANSWERS lists, until they are edited.
  const hasOwnMessage = refusalCode === 'NOT_ELIGIBLE' || refusalCode === 'INVALID_ANSWERS';

  function getDisabledReason(): string | undefined {
    if (!isComplete) return t('summary.incomplete');
    return isOnline ? undefined : t('summary.offline');
  }

  return (
    <ActionFooter
      caption={t('summary.complete')}
      disabledReason={getDisabledReason()}
      error={error && !hasOwnMessage ? getErrorMessage(error) : undefined}
    >
      {refusalCode === 'NOT_ELIGIBLE' && (
        <Notice
          tone="danger"
          title={t('notEligible.title')}
          message={t('notEligible.message', {
            conditions: unmetConditions.map(({ text }) => text).join('; '),
          })}
          action={{ label: t('notEligible.openProfile'), onPress: onOpenProfile }}
        />
      )}
      <Button
        label={t('summary.submit')}
        busy={isPending}
        disabled={isTapGuarded || !isComplete || !isOnline}
        onPress={onSubmit}
      />
    </ActionFooter>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApprovalSheet } from '@/components/review/ApprovalSheet';
import { describeApproval } from '@/components/review/describeApproval';
import { RejectionSheet } from '@/components/review/RejectionSheet';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useRequestStatus } from '@/hooks/api/useRequestStatus';
import { type Decision, useDecideSubmission } from '@/hooks/review/useDecideSubmission';
import type { Submission } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCents } from '@/utils/formatNumber';
import { playSuccessHaptic } from '@/utils/haptics';

interface SubmissionFooterProps {
  submission: Submission;
  hasNext: boolean;
  onContinue: () => void;
}

/** `SubmissionScreen`'s Approve and Reject, with the sheets that confirm them. */
export function SubmissionFooter({ submission, hasNext, onContinue }: SubmissionFooterProps): ReactElement {
  const { t } = useTranslation('review');
  const showToast = useToast();
  const decision = useDecideSubmission(submission.id);
  const status = useRequestStatus(decision);
  const [openSheet, setOpenSheet] = useState<Decision['type'] | null>(null);
  const { rewardCents, state } = submission;
  const total = { approvedCount: 1, rewardsCents: rewardCents };
  const disabled = status.disabledReason !== undefined;

  function closeSheet(): void {
    setOpenSheet(null);
    decision.reset();
  }

  function sendDecision(body: Decision): void {
    decision.mutate(body, {
      onSuccess: () => {
        closeSheet();
        playSuccessHaptic();
        showToast({ message: body.type === 'approve' ? describeApproval(total) : t('rejection.done') });
        onContinue();
      },
    });
  }

  return (
    <>
      {state === 'submitted' && (
        <ActionFooter direction="row" disabledReason={status.disabledReason}>
          <Button
            variant="secondary"
            label={t('submission.reject')}
            disabled={disabled}
            onPress={() => setOpenSheet('reject')}
          />
          <Button
            label={t('submission.approve', { amount: formatCents(rewardCents) })}
            disabled={disabled}
            onPress={() => setOpenSheet('approve')}
            style={styles.approveButton}
          />
        </ActionFooter>
      )}
      {state !== 'submitted' && hasNext && (
        <ActionFooter>
          <Button label={t('submission.next')} onPress={onContinue} />
        </ActionFooter>
      )}
      <ApprovalSheet
        {...status}
        visible={openSheet === 'approve'}
        total={total}
        subject={t('participant', { code: submission.participantCode })}
        onClose={closeSheet}
        onConfirm={() => sendDecision({ type: 'approve' })}
      />
      <RejectionSheet
        {...status}
        visible={openSheet === 'reject'}
        rewardCents={rewardCents}
        onClose={closeSheet}
        onReject={(reason) => sendDecision({ type: 'reject', reason })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  approveButton: { flex: 1, paddingHorizontal: spacing.sm },
});

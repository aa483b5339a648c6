import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApprovalSheet } from '@/components/review/ApprovalSheet';
import { describeApproval } from '@/components/review/describeApproval';
import { RejectionSheet } from '@/components/review/RejectionSheet';
import { ActionFooter } from '@/components/ui/ActionFooter';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useIsNarrowScreen } from '@/hooks/device/useIsNarrowScreen';
import { useSubmissionDecision } from '@/hooks/review/useSubmissionDecision';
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
  const isNarrowScreen = useIsNarrowScreen();
  const { rewardCents, state } = submission;
  const total = { approvedCount: 1, rewardsCents: rewardCents };
  const { approval, rejection } = useSubmissionDecision(submission.id, (decidedState) => {
    playSuccessHaptic();
    showToast({ message: decidedState === 'approved' ? describeApproval(total) : t('rejection.done') });
    onContinue();
  });
  const { disabledReason } = approval.sheetProps;
  const disabled = disabledReason !== undefined;

  return (
    <>
      {state === 'submitted' && (
        <ActionFooter direction="row" disabledReason={disabledReason}>
          <Button
            variant="secondary"
            compact={isNarrowScreen}
            label={t('submission.reject')}
            disabled={disabled}
            onPress={rejection.openSheet}
          />
          <Button
            compact={isNarrowScreen}
            label={t('submission.approve', { amount: formatCents(rewardCents) })}
            disabled={disabled}
            onPress={approval.openSheet}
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
        {...approval.sheetProps}
        total={total}
        subject={t('participant', { code: submission.participantCode })}
      />
      <RejectionSheet {...rejection.sheetProps} rewardCents={rewardCents} />
    </>
  );
}

const styles = StyleSheet.create({
  approveButton: { flex: 1, paddingHorizontal: spacing.sm },
});

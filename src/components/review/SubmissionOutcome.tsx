import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Submission } from '@/services/api/generated/types.gen';
import { formatDayInline } from '@/utils/formatDate';
import { formatCents } from '@/utils/formatNumber';

interface SubmissionOutcomeProps {
  submission: Submission;
}

export function SubmissionOutcome({ submission }: SubmissionOutcomeProps): ReactElement | null {
  const { t } = useTranslation('review');
  const { reviewedAt, rejectReason, rewardCents } = submission;
  if (reviewedAt === null) return null;

  const day = formatDayInline(reviewedAt);
  if (rejectReason !== null) {
    return (
      <Notice tone="danger" icon={CircleX} title={t('submission.rejected', { day })} message={rejectReason} />
    );
  }
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t('submission.approved', { day })}
      message={t('submission.approvedDetail', { amount: formatCents(rewardCents) })}
    />
  );
}

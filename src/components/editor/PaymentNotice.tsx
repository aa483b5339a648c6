import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PaymentOutcome } from '@/utils/paymentOutcome';

interface PaymentNoticeProps {
  outcome: PaymentOutcome;
  /** Given when the notice is shown in the form rather than in the funding sheet. */
  onView?: () => void;
}

const TONES = { actionRequired: 'warning', pending: 'info', declined: 'danger', unknown: 'warning' } as const;

export function PaymentNotice({ outcome, onView }: PaymentNoticeProps): ReactElement {
  const { t } = useTranslation('editor');
  const message = t(`funding.outcomes.${outcome}.message`);
  const showEditWarning = onView !== undefined && outcome !== 'declined';
  return (
    <Notice
      tone={TONES[outcome]}
      icon={outcome === 'pending' ? Clock : undefined}
      title={t(`funding.outcomes.${outcome}.title`)}
      message={showEditWarning ? `${message} ${t('funding.editingCancels')}` : message}
      action={onView && { label: t('funding.view'), onPress: onView }}
    />
  );
}

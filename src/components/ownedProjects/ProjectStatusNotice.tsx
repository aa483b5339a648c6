import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

const PAYMENT_APPEARANCES = {
  actionRequired: { tone: 'warning', icon: CreditCard },
  pending: { tone: 'info', icon: Hourglass },
  declined: { tone: 'danger', icon: CircleAlert },
  succeeded: { tone: 'warning', icon: CircleAlert },
} as const;

interface ProjectStatusNoticeProps {
  project: OwnedProject;
}

/** Says how a payment stands or ended, or why the project closed. */
export function ProjectStatusNotice({ project }: ProjectStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation('provider');
  const { state, paymentStatus, closeReason } = project;
  const amount = formatCents(project.quote.totalCents);

  if (state === 'draft' && paymentStatus !== 'none') {
    return (
      <Notice
        {...PAYMENT_APPEARANCES[paymentStatus]}
        title={t(`payment.${paymentStatus}.title`)}
        message={t(`payment.${paymentStatus}.message`, { amount })}
      />
    );
  }
  if (state === 'published' && project.slotsFilled === 0) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('live.title')}
        message={t('live.message', { amount })}
      />
    );
  }
  if (closeReason !== null) {
    const tone = closeReason === 'takedown' ? 'danger' : 'info';
    return <Notice tone={tone} icon={Flag} message={t(`closeReasons.${closeReason}`)} />;
  }
  return null;
}

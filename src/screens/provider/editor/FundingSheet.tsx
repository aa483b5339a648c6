import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FundingSummary } from '@/components/editor/FundingSummary';
import { PaymentNotice } from '@/components/editor/PaymentNotice';
import { ActionGroup } from '@/components/ui/ActionGroup';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useDoubleTapGuard } from '@/hooks/device/useDoubleTapGuard';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { useProjectPayment } from '@/hooks/editor/useProjectPayment';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface FundingSheetProps {
  project: OwnedProject;
  visible: boolean;
  onClose: () => void;
}

export function FundingSheet({ project, visible, onClose }: FundingSheetProps): ReactElement {
  const { t } = useTranslation('editor');
  const offlineReason = useOfflineReason();
  const { outcome, errorMessage, isPaying, startPayment, resetAttempt } = useProjectPayment(project);
  const isTapGuarded = useDoubleTapGuard(visible);
  const amount = formatCents(project.quote.totalCents);

  function closeSheet(): void {
    if (isPaying) return;
    resetAttempt();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('funding.title')}
      subtitle={project.title}
      footer={
        <ActionGroup error={errorMessage} disabledReason={offlineReason}>
          <Button
            label={t(outcome ? `funding.outcomes.${outcome}.action` : 'funding.pay', { amount })}
            busy={isPaying}
            disabled={isTapGuarded || offlineReason !== undefined}
            onPress={startPayment}
          />
          {/* It lies where Publish was, so that a double tap on Publish does not pay. */}
          <Button variant="secondary" label={t('funding.dismiss')} disabled={isPaying} onPress={closeSheet} />
        </ActionGroup>
      }
    >
      {outcome && <PaymentNotice outcome={outcome} />}
      <FundingSummary quote={project.quote} />
      {!outcome && <Notice tone="success" icon={Undo2} message={t('funding.refundPromise')} />}
      <IconText icon={Lock} text={t('funding.frozen')} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';

import { ApprovalSheet } from '@/components/review/ApprovalSheet';
import { describeApproval } from '@/components/review/describeApproval';
import { useToast } from '@/components/ui/useToast';
import { useRequestStatus } from '@/hooks/api/useRequestStatus';
import { useApproveBatch } from '@/hooks/review/useApproveBatch';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { type ApprovalBatch, calculateBatchTotal } from '@/utils/approvalBatch';
import { playSuccessHaptic } from '@/utils/haptics';

interface BatchApprovalSheetProps {
  /** Null closes the sheet. */
  batch: ApprovalBatch | null;
  onClose: () => void;
  onApproved: () => void;
}

/** Confirms and sends `ReviewScreen`'s approval of several submissions. */
export function BatchApprovalSheet({ batch, onClose, onApproved }: BatchApprovalSheetProps): ReactElement {
  const showToast = useToast();
  const approval = useApproveBatch();
  const status = useRequestStatus(approval);
  const shownBatch: ApprovalBatch = batch ?? { type: 'selection', submissions: [] };

  function closeSheet(): void {
    approval.reset();
    onClose();
  }

  function handleApproved(total: ApprovalTotal): void {
    closeSheet();
    playSuccessHaptic();
    showToast({ message: describeApproval(total) });
    onApproved();
  }

  return (
    <ApprovalSheet
      {...status}
      visible={batch !== null}
      total={calculateBatchTotal(shownBatch)}
      subject={shownBatch.type === 'project' ? shownBatch.project.title : undefined}
      onClose={closeSheet}
      onConfirm={() => approval.mutate(shownBatch, { onSuccess: handleApproved })}
    />
  );
}

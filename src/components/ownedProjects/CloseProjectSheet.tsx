import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountLine } from '@/components/ui/AmountLine';
import { AppText } from '@/components/ui/AppText';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import type { OwnedProject } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatCents } from '@/utils/formatNumber';

interface CloseProjectSheetProps extends ConfirmationProps {
  project: OwnedProject;
}

export function CloseProjectSheet({ project, ...sheetProps }: CloseProjectSheetProps): ReactElement {
  const { t } = useTranslation('provider');
  const refundCents = project.statement.closeRefundCents;
  const refundedSlotCount = refundCents / (project.rewardCents + project.feeCents);
  const openWorkCount = project.inProgressCount + project.submittedCount;

  return (
    <ConfirmationSheet
      {...sheetProps}
      // The deadline or the last applicant can close the project while the sheet is open.
      visible={sheetProps.visible && project.state === 'published'}
      destructive
      icon={Flag}
      title={t('close.title')}
      message={t('close.message')}
      confirmLabel={t('close.confirm', { amount: formatCents(refundCents) })}
      cancelLabel={t('close.cancel')}
    >
      <Panel style={styles.refund}>
        <AmountLine isTotal tone="success" label={t('close.refund')} cents={refundCents} />
        <AppText variant="secondary" tone="muted">
          {t(project.rejectedCount > 0 ? 'close.refundDetailWithRejected' : 'close.refundDetail', {
            count: refundedSlotCount,
          })}
        </AppText>
      </Panel>
      {openWorkCount > 0 && <Notice message={t('close.openWork', { count: openWorkCount })} />}
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  refund: { gap: spacing.xs },
});

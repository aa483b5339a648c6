import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountLine } from '@/components/ui/AmountLine';
import { AppText } from '@/components/ui/AppText';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Panel } from '@/components/ui/Panel';
import type { ConfirmationProps } from '@/hooks/api/useConfirmedAction';
import type { ApprovalTotal } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';

interface ApprovalSheetProps extends ConfirmationProps {
  total: ApprovalTotal;
  /** The participant or project that the approval covers. */
  subject?: string;
}

export function ApprovalSheet({ total, subject, ...sheetProps }: ApprovalSheetProps): ReactElement {
  const { t } = useTranslation('review');
  const count = total.approvedCount;

  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={CircleCheck}
      title={t('approval.title', { count })}
      confirmLabel={t('approval.confirm')}
    >
      <Panel style={styles.total}>
        <AmountLine
          isTotal
          tone="success"
          label={t('approval.total', { count })}
          cents={total.rewardsCents}
        />
        {subject !== undefined && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {subject}
          </AppText>
        )}
      </Panel>
      <AppText tone="muted">{t('approval.message')}</AppText>
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xs },
});

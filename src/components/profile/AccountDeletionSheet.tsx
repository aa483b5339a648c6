import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionGroup } from '@/components/ui/ActionGroup';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import type { AccountDeletion } from '@/hooks/profile/useAccountDeletion';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { DeletionSummary } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

interface AccountDeletionSheetProps extends AccountDeletion {
  visible: boolean;
  disabledReason: string | undefined;
  onSetUpPayouts: () => void;
  onClose: () => void;
}

function getOwedCents({ unpaidCents, inReviewCents }: DeletionSummary): number {
  return unpaidCents + inReviewCents;
}

export function AccountDeletionSheet({
  visible,
  summary,
  deletion,
  disabledReason,
  onSetUpPayouts,
  onClose,
}: AccountDeletionSheetProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  // A cached summary could name an amount that has changed since.
  const freshSummary = summary.isSuccess && !summary.isFetching ? summary.data : undefined;
  const forfeitedCents =
    freshSummary && freshSummary.payoutStatus !== 'active' ? getOwedCents(freshSummary) : 0;
  const hasForfeit = forfeitedCents > 0;
  const hasSummaryError = summary.isError && !summary.isFetching;

  return (
    <Sheet
      visible={visible}
      onClose={() => {
        if (!deletion.isPending) onClose();
      }}
      title={t('deletion.title')}
      leading={<IconTile icon={Trash2} tone="danger" />}
      footer={
        <ActionGroup
          disabledReason={disabledReason}
          error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        >
          {hasForfeit && (
            <Button
              label={t('deletion.setUpPayouts')}
              onPress={onSetUpPayouts}
              disabled={deletion.isPending}
            />
          )}
          <Button
            variant={hasForfeit ? 'dangerText' : 'danger'}
            label={
              hasForfeit
                ? t('deletion.confirmForfeit', { amount: formatCents(forfeitedCents) })
                : t('deletion.confirm')
            }
            onPress={() => deletion.mutate()}
            busy={deletion.isPending}
            disabled={freshSummary === undefined || disabledReason !== undefined}
          />
          {!hasForfeit && (
            <Button
              variant="secondary"
              label={t('deletion.keep')}
              onPress={onClose}
              disabled={deletion.isPending}
            />
          )}
        </ActionGroup>
      }
    >
      {freshSummary && <DeletionEffects summary={freshSummary} hasForfeit={hasForfeit} />}
      {summary.isFetching && (
        <Skeleton>
          <SkeletonBlock height={44} />
        </Skeleton>
      )}
      {hasSummaryError && (
        <Notice
          tone="warning"
          title={t('deletion.summaryFailed')}
          message={getErrorMessage(summary.error)}
          action={{ label: t('common:actions.retry'), onPress: () => void summary.refetch() }}
        />
      )}
      <AppText tone="muted">{t('deletion.message')}</AppText>
    </Sheet>
  );
}

function DeletionEffects({
  summary,
  hasForfeit,
}: {
  summary: DeletionSummary;
  hasForfeit: boolean;
}): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { inProgressCount, publishedProjectCount, refundCents } = summary;
  const owedCents = getOwedCents(summary);
  const amount = formatCents(owedCents);

  return (
    <>
      {hasForfeit && (
        <Notice tone="warning" title={t('forfeitTitle', { amount })} message={t('forfeitMessage')} />
      )}
      {!hasForfeit && owedCents > 0 && <Notice message={t('stillPaid', { amount })} />}
      {inProgressCount > 0 && <Notice message={t('inProgress', { count: inProgressCount })} />}
      {publishedProjectCount > 0 && (
        <Notice
          message={t('published', { count: publishedProjectCount, amount: formatCents(refundCents) })}
        />
      )}
    </>
  );
}

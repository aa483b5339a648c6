import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PAYOUT_APPEARANCES } from '@/components/payouts/payoutAppearances';
import { CategoryTile } from '@/components/projects/CategoryTile';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { Panel } from '@/components/ui/Panel';
import { StatusBadge } from '@/components/ui/StatusBadge';
import type { WorkProgress } from '@/hooks/work/useMyWork';
import type { ApplicationSummary } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatDayInline } from '@/utils/formatDate';
import { formatCents } from '@/utils/formatNumber';

import { describeAutoApproval, describeStateDate } from './applicationText';
import { RejectionNotice } from './RejectionNotice';
import { getRewardTone } from './getRewardTone';
import { WorkProgressRow } from './WorkProgressRow';

interface ApplicationRowProps {
  application: ApplicationSummary;
  progress: WorkProgress;
  onOpen: () => void;
  onContinue: () => void;
  onContactSupport: () => void;
}

export function ApplicationRow({
  application,
  progress,
  onOpen,
  onContinue,
  onContactSupport,
}: ApplicationRowProps): ReactElement {
  const { t } = useTranslation('work');
  const { state, project, payoutStatus, paidAt, rejectReason } = application;

  // The row's buttons stay outside its pressable area, where a screen reader can reach them.
  return (
    <Panel>
      <AppPressable onPress={onOpen} style={styles.pressable}>
        <View style={styles.heading}>
          <CategoryTile category={project.category} />
          <View style={styles.titles}>
            <AppText variant="itemTitle" numberOfLines={3}>
              {project.title}
            </AppText>
            {paidAt === null ? (
              <AppText variant="secondary" tone="muted">
                {describeStateDate(application)}
              </AppText>
            ) : (
              <IconText
                icon={CircleCheck}
                tone="success"
                text={t('dates.paid', { date: formatDayInline(paidAt) })}
              />
            )}
          </View>
          <AppText variant="itemTitle" tone={getRewardTone(state)}>
            {formatCents(project.rewardCents)}
          </AppText>
        </View>
        {state === 'submitted' && (
          <View style={styles.status}>
            <StatusBadge tone="warning" icon={Hourglass} label={t('badges.inReview')} />
            <AppText variant="secondary" tone="muted">
              {describeAutoApproval(application)}
            </AppText>
          </View>
        )}
        {(payoutStatus === 'pending' || payoutStatus === 'failed') && (
          <StatusBadge {...PAYOUT_APPEARANCES[payoutStatus]} label={t(`badges.${payoutStatus}`)} />
        )}
      </AppPressable>
      {state === 'inProgress' && (
        <WorkProgressRow project={project} progress={progress} onContinue={onContinue} />
      )}
      {rejectReason !== null && <RejectionNotice reason={rejectReason} onContactSupport={onContactSupport} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the panel's padding.
  pressable: { gap: spacing.md, margin: -spacing.lg, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

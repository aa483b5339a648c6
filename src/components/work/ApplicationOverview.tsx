import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatRow } from '@/components/ui/StatRow';
import { Timeline } from '@/components/ui/Timeline';
import type { ApplicationSummary } from '@/services/api/generated/types.gen';
import { formatCents } from '@/utils/formatNumber';

import { getStartStep, getTimelineSteps } from './applicationTimeline';
import { getRewardTone } from './getRewardTone';
import { RejectionNotice } from './RejectionNotice';

interface ApplicationOverviewProps {
  application: ApplicationSummary;
  hasPayoutAccount: boolean;
  onContactSupport: () => void;
}

export function ApplicationOverview({
  application,
  hasPayoutAccount,
  onContactSupport,
}: ApplicationOverviewProps): ReactElement {
  const { t } = useTranslation('work', { keyPrefix: 'detail' });
  const { project, state, answeredCount, participantCode, rejectReason } = application;

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {project.title}
        </AppText>
        <AppText tone="muted">{project.providerName}</AppText>
      </View>
      <Panel>
        <StatRow
          stats={[
            { label: t('reward'), value: formatCents(project.rewardCents), tone: getRewardTone(state) },
            {
              label: t('answered'),
              value: t('answeredValue', { answered: answeredCount, total: project.taskCount }),
            },
            { label: t('code'), value: participantCode },
          ]}
        />
      </Panel>
      {rejectReason !== null && <RejectionNotice reason={rejectReason} onContactSupport={onContactSupport} />}
      <SectionLabel label={t('timeline')} />
      <Timeline steps={[getStartStep(application), ...getTimelineSteps(application, hasPayoutAccount)]} />
    </>
  );
}

import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPen from 'lucide-react-native/icons/user-pen';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { StatRow } from '@/components/ui/StatRow';
import { i18n } from '@/i18n/i18n';
import type { Submission } from '@/services/api/generated/types.gen';
import { spacing } from '@/theme/tokens';
import { formatDay } from '@/utils/formatDate';
import { formatDuration, formatMinutes } from '@/utils/formatDuration';

import { SubmissionOutcome } from './SubmissionOutcome';
import { SubmittedAttributeList } from './SubmittedAttributeList';

interface SubmissionHeadingProps {
  submission: Submission;
}

/** "7 of 8 min", or the duration alone when it is not best read in minutes. */
function describeTimeTaken({ secondsTaken, estMinutes }: Submission): string {
  if (secondsTaken < 60 || secondsTaken >= 60 * 60) return formatDuration(secondsTaken);
  return i18n.t('review:submission.minutesOfEstimate', {
    minutes: Math.round(secondsTaken / 60),
    estMinutes,
  });
}

export function SubmissionHeading({ submission }: SubmissionHeadingProps): ReactElement {
  const { t } = useTranslation('review');
  const { state, tasks, answers } = submission;
  const answeredCount = answers.filter(({ value }) => value !== null).length;
  const estimate = formatMinutes(submission.estMinutes);
  const timeStat = { label: t('submission.timeTaken'), value: describeTimeTaken(submission) };
  const answeredStat = {
    label: t('submission.answered'),
    value: t('submission.answeredOfTotal', { answeredCount, taskCount: tasks.length }),
  };
  const dateStat =
    state === 'submitted'
      ? { label: t('submission.autoApproves'), value: formatDay(submission.autoApprovesAt) }
      : { label: t('submission.submitted'), value: formatDay(submission.submittedAt) };

  return (
    <>
      <View>
        <AppText variant="title" role="heading">
          {t('participant', { code: submission.participantCode })}
        </AppText>
        <AppText tone="muted" numberOfLines={2}>
          {submission.projectTitle}
        </AppText>
      </View>
      <SubmissionOutcome submission={submission} />
      <Panel style={styles.stats}>
        <StatRow stats={state === 'rejected' ? [timeStat, dateStat] : [timeStat, answeredStat, dateStat]} />
        <SubmittedAttributeList attributes={submission.attributes} />
      </Panel>
      {submission.isFast && (
        <Notice
          tone="accent"
          icon={Zap}
          prefix={t('marks.fastPrefix')}
          message={t('marks.fastDetail', { estimate })}
        />
      )}
      {submission.isProfileChanged && (
        <Notice tone="info" icon={UserPen} message={t('marks.profileChangedDetail')} />
      )}
      {state === 'rejected' && <Notice icon={EyeOff} message={t('submission.answersHidden')} />}
    </>
  );
}

const styles = StyleSheet.create({
  stats: { paddingVertical: spacing.md },
});

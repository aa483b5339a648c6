import { i18n } from '@/i18n/i18n';
import type { ApplicationSummary } from '@/services/api/generated/types.gen';
import { formatDate, formatDayInline, formatTime, getLastOpenTime } from '@/utils/formatDate';

const t = i18n.getFixedT(null, 'work');

/** "Due Jan 18, 11:59 PM" or "Sent today", in the phone's time zone. */
export function describeStateDate({ state, stateChangedAt, project }: ApplicationSummary): string {
  if (state !== 'inProgress') return t(`dates.${state}`, { date: formatDayInline(stateChangedAt) });

  const lastOpenTime = getLastOpenTime(project.closesAt);
  const date = t('dayAndTime', { day: formatDayInline(lastOpenTime), time: formatTime(lastOpenTime) });
  return t('dates.inProgress', { date });
}

export function describeAutoApproval({ autoApprovesAt }: ApplicationSummary): string | undefined {
  return autoApprovesAt === null ? undefined : t('autoApproval', { date: formatDate(autoApprovesAt) });
}

/** The code lets support find the submission. */
export function getSupportSubject({ participantCode, project }: ApplicationSummary): string {
  return t('supportSubject', { code: participantCode, title: project.title });
}

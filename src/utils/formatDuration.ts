import { i18n } from '@/i18n/i18n';

/** "8 min", "2 hr" or "1 hr 30 min" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('ui:format.minutes', { minutes });
  if (minutes === 0) return i18n.t('ui:format.hours', { hours });
  return i18n.t('ui:format.hoursAndMinutes', { hours, minutes });
}

/** "45 sec", "7 min", "1 hr 30 min" or "3 days" */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  if (seconds < 60) return i18n.t('ui:format.seconds', { seconds });

  const minutes = Math.round(seconds / 60);
  const minutesPerDay = 24 * 60;
  if (minutes < minutesPerDay) return formatMinutes(minutes);
  return i18n.t('ui:format.days', { count: Math.round(minutes / minutesPerDay) });
}

import { i18n } from '@/i18n/i18n';
import { zAge } from '@/services/api/generated/zod.gen';

type BirthYearResult = { ok: true; birthYear: number } | { ok: false; message: string };

export function parseBirthYear(text: string, currentYear: number): BirthYearResult {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII digits.
  const digits = text.normalize('NFKC').trim();
  if (!/^\d{4}$/.test(digits))
    return { ok: false, message: i18n.t('profile:attributes.birthYear.malformed') };

  const birthYear = Number(digits);
  const issue = zAge.safeParse(currentYear - birthYear).error?.issues[0];
  if (issue?.code === 'too_small') {
    return { ok: false, message: i18n.t('profile:attributes.birthYear.tooYoung', { age: issue.minimum }) };
  }
  if (issue?.code === 'too_big') {
    const year = currentYear - Number(issue.maximum);
    return { ok: false, message: i18n.t('profile:attributes.birthYear.tooOld', { year }) };
  }
  return { ok: true, birthYear };
}

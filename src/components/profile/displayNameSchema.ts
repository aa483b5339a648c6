import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { zProfileUpdateInput } from '@/services/api/generated/zod.gen';

/** The server's limits for a name, with messages for the user. */
export const displayNameSchema = z
  .string()
  .trim()
  .superRefine((displayName, context) => {
    const issue = zProfileUpdateInput.safeParse({ displayName }).error?.issues[0];
    if (issue?.code === 'too_small') context.addIssue(i18n.t('profile:name.required'));
    if (issue?.code === 'too_big')
      context.addIssue(i18n.t('profile:name.tooLong', { count: Number(issue.maximum) }));
  });

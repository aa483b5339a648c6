import type { Locator, Page } from '@playwright/test';

import type { TaskDraftInput } from '@/services/api/generated/types.gen';

/** One task of each type. Only the last is optional. */
export const SLEEP_TASKS: TaskDraftInput[] = [
  { type: 'number', prompt: 'How many hours did you sleep last night?', min: 0, max: 16, required: true },
  {
    type: 'singleChoice',
    prompt: 'On a typical weeknight, when do you last look at a screen?',
    options: [
      'In bed, right before sleep',
      'Within 30 minutes of bed',
      '30 to 60 minutes before',
      'More than an hour before',
    ],
    required: true,
  },
  {
    type: 'multiChoice',
    prompt: 'Which devices do you use in bed?',
    options: ['Phone', 'Tablet', 'Laptop', 'E-reader', 'TV'],
    required: true,
  },
  { type: 'rating', prompt: 'How rested did you feel this morning?', required: true },
  { type: 'shortText', prompt: 'What helps you wind down?', required: true },
  { type: 'longText', prompt: 'Anything else?', required: false },
];

export function getAnswerField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Your answer' });
}

/** Opens the first in-progress application of My Work. */
export async function continueApplication(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /^Continue / })
    .first()
    .click();
}

import { randomUUID } from 'node:crypto';

import { addDays, format } from 'date-fns';

import type { AnswerValue, ProjectDraftInput, Task } from '@/services/api/generated/types.gen';

export function createEmailAddress(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** A project of $2.00 and 10 slots, open to everyone, with two required tasks and an optional one. */
export function createProjectDraft(overrides: Partial<ProjectDraftInput> = {}): ProjectDraftInput {
  return {
    title: 'Caffeine and afternoon focus',
    description: 'Tell us what you drink after lunch and how the rest of your day goes.',
    category: 'academic',
    rewardCents: 200,
    slots: 10,
    estMinutes: 8,
    deadline: format(addDays(new Date(), 30), 'yyyy-MM-dd'),
    timeZone: 'America/New_York',
    conditions: [],
    tasks: [
      {
        type: 'singleChoice',
        prompt: 'What do you drink after lunch?',
        options: ['Coffee', 'Tea', 'Water'],
        required: true,
      },
      { type: 'rating', prompt: 'How focused are you at 3 pm?', required: true },
      { type: 'shortText', prompt: 'What helps you concentrate?', required: false },
    ],
    ...overrides,
  };
}

export function createValidAnswer({ type, options, min, max }: Task): AnswerValue {
  switch (type) {
    case 'singleChoice':
      return options[0] ?? '';
    case 'multiChoice':
      return options.slice(0, min ?? 1);
    case 'rating':
      return 4;
    case 'number':
      return min ?? max ?? 7;
    case 'shortText':
    case 'longText':
      return 'A short walk outside.'.padEnd(min ?? 0, '.').slice(0, max ?? undefined);
  }
}

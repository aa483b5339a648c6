import type { SeedProvider } from '../seedModel.ts';
import {
  createLongText,
  createMultiChoice,
  createNumber,
  createRating,
  createSingleChoice,
} from '../seedTasks.ts';

export const FIELDNOTE_OUTDOOR: SeedProvider = {
  email: 'hello@fieldnote-outdoor.test',
  profile: { displayName: 'Fieldnote Outdoor', roles: ['provider'] },
  category: 'industry',
  timeZone: 'America/Denver',
  projects: [
    {
      title: 'Help us design a better rain jacket',
      description: 'Pockets, hoods, zips and price. Tell us what your current jacket gets wrong.',
      rewardCents: 1200,
      slots: 12,
      estMinutes: 25,
      createdDaysAgo: 1.5,
      deadlineInDays: 11,
      conditions: [{ field: 'country', operator: 'in', value: ['US', 'CA', 'GB', 'DE'] }],
      tasks: [
        createNumber('How many years old is your rain jacket?', { max: 40, typical: [1, 8] }),
        createMultiChoice('Where do you wear it?', {
          'Around town': 85,
          Hiking: 50,
          Cycling: 25,
          'At work': 15,
        }),
        createLongText('What annoys you about it?', [
          'The hood doesn’t turn with my head, so I cross roads half blind.',
          'It keeps the rain out and the sweat in.',
          'My backpack’s belt covers both pockets.',
        ]),
        createNumber('What would you pay for a better one, in dollars?', {
          max: 1000,
          typical: [60, 220],
          step: 10,
        }),
      ],
      outcomeCounts: { submitted: 3, inProgress: 1 },
    },
    {
      title: 'Repair or replace? Your worn-out gear',
      description: 'What did you do the last time a zip, sole or strap gave out?',
      rewardCents: 90,
      slots: 150,
      estMinutes: 4,
      createdDaysAgo: 9.5,
      deadlineInDays: 2,
      tasks: [
        createSingleChoice('What did you do?', {
          'Fixed it myself': 3,
          'Paid for a repair': 2,
          'Claimed on the warranty': 1,
          'Bought a new one': 5,
        }),
        createRating('How likely are you to use a mail-in repair service?', 3.2),
      ],
      outcomeCounts: { approved: 4, submitted: 2 },
    },
  ],
};

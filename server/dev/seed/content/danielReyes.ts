import { TEST_LOGINS } from '../../testLogins.ts';
import type { SeedProvider } from '../seedModel.ts';
import {
  createNumber,
  createRating,
  createShortText,
  createSingleChoice,
  makeOptional,
} from '../seedTasks.ts';

export const DANIEL_REYES: SeedProvider = {
  email: TEST_LOGINS.both,
  profile: {
    displayName: 'Daniel Reyes',
    roles: ['participant', 'provider'],
    birthYear: new Date().getFullYear() - 28,
    country: 'US',
    gender: 'male',
    languages: ['en', 'pt'],
  },
  category: 'academic',
  timeZone: 'America/New_York',
  projects: [
    {
      title: 'Houseplants and well-being',
      description:
        'For my master’s thesis in environmental psychology: does looking after plants change how home feels?',
      rewardCents: 150,
      slots: 40,
      estMinutes: 5,
      createdDaysAgo: 17,
      deadlineInDays: 15,
      tasks: [
        createNumber('How many houseplants do you have?', { max: 300, typical: [0, 14] }),
        createRating('How calm do you feel at home?', 3.7),
        makeOptional(
          createShortText('Which plant has survived you the longest?', [
            'A pothos from my first apartment',
            'Snake plant. It thrives on neglect.',
            'My grandmother’s Christmas cactus',
          ]),
        ),
      ],
      outcomeCounts: { approved: 8, submitted: 3, rejected: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 7 }],
    },
    {
      title: 'Window views and working from home',
      description: 'A follow-up on what people can see from their desks.',
      rewardCents: 175,
      slots: 30,
      estMinutes: 5,
      createdDaysAgo: 4,
      deadlineInDays: 35,
      isDraft: true,
      tasks: [
        createSingleChoice('What can you see from your desk?', {
          'Trees or a garden': 4,
          'Other buildings': 5,
          'A wall': 2,
        }),
      ],
    },
  ],
};

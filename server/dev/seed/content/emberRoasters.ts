import { TEST_LOGINS } from '../../testLogins.ts';
import type { SeedProvider } from '../seedModel.ts';
import {
  createMultiChoice,
  createNumber,
  createRating,
  createShortText,
  createSingleChoice,
  makeOptional,
} from '../seedTasks.ts';

export const EMBER_ROASTERS: SeedProvider = {
  email: 'research@ember-roasters.test',
  profile: { displayName: 'Ember Roasters', roles: ['provider'] },
  category: 'industry',
  timeZone: 'America/Los_Angeles',
  projects: [
    {
      title: 'How do you choose your morning coffee?',
      description:
        'We’re a small roaster planning next season’s range. Tell us what you brew at home and what makes you try a new bag.',
      rewardCents: 150,
      slots: 15,
      estMinutes: 5,
      createdDaysAgo: 2,
      deadlineInDays: 9,
      tasks: [
        createSingleChoice('How do you usually brew at home?', {
          'Drip machine': 5,
          'Pour-over': 3,
          Espresso: 3,
          'French press': 2,
          Pods: 3,
          Instant: 1,
        }),
        createMultiChoice('What matters when you pick a bag?', {
          Price: 70,
          'Roast level': 55,
          Origin: 30,
          'Roast date': 25,
          Packaging: 15,
        }),
        createNumber('How many cups do you drink a day?', { max: 20, typical: [1, 4] }),
        createRating('How happy are you with your current coffee?', 3.8),
        makeOptional(
          createShortText('Which brand did you buy last?', [
            'The store’s own brand',
            'A local roaster at the farmers’ market',
            'Whatever was on sale',
          ]),
        ),
      ],
      outcomeCounts: { approved: 5, submitted: 6, inProgress: 1 },
    },
    {
      title: 'Name our new decaf',
      description: 'We have four names and can’t agree. Pick the one you’d reach for. It takes two minutes.',
      rewardCents: 50,
      slots: 300,
      estMinutes: 2,
      createdDaysAgo: 4,
      deadlineInDays: 3,
      conditions: [{ field: 'language', operator: 'in', value: ['en'] }],
      tasks: [
        createSingleChoice('Which name would you pick up first?', {
          'Slow Evening': 6,
          'Half Past Nine': 4,
          'Low Ember': 3,
          'Second Cup': 2,
        }),
        createShortText('What does that name make you expect?', [
          'Something smooth and chocolatey',
          'A cup I can have after dinner',
          'Mellow, not bitter',
        ]),
      ],
      outcomeCounts: { approved: 8, submitted: 3 },
    },
    {
      title: 'Café habits: where do you work from?',
      description:
        'If you ever take a laptop to a café, we’d like to know what makes you stay, order again or leave.',
      rewardCents: 240,
      slots: 60,
      estMinutes: 9,
      createdDaysAgo: 11,
      deadlineInDays: 17,
      conditions: [{ field: 'country', operator: 'in', value: ['US', 'CA'] }],
      tasks: [
        createNumber('How many hours a week do you work from a café?', { max: 60, typical: [1, 10] }),
        createMultiChoice('What does a café need for you to stay?', {
          'Power outlets': 75,
          'Reliable Wi-Fi': 85,
          'Quiet music': 50,
          'Large tables': 35,
          'Lunch options': 30,
        }),
        createRating('How welcome do you feel with a laptop?', 3.3),
      ],
      outcomeCounts: { approved: 7, submitted: 2 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'submitted', startedDaysAgo: 0.2 }],
    },
    {
      title: 'Coffee subscription pricing',
      description:
        'Help us price a monthly subscription. You’ll compare three plans and tell us what feels fair.',
      rewardCents: 400,
      slots: 30,
      estMinutes: 12,
      createdDaysAgo: 41,
      deadlineInDays: -20,
      tasks: [
        createSingleChoice('Which plan would you choose?', {
          'One bag a month for $16': 5,
          'Two bags a month for $29': 4,
          'One bag a week for $54': 1,
          'None of these': 3,
        }),
        createNumber('What do you spend on coffee a month, in dollars?', {
          max: 500,
          typical: [15, 90],
          step: 5,
        }),
        createRating('How likely are you to subscribe this year?', 2.7),
      ],
      outcomeCounts: { approved: 9, rejected: 1 },
      applications: [
        { email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 39 },
        { email: TEST_LOGINS.both, outcome: 'approved', startedDaysAgo: 30 },
      ],
    },
    {
      title: 'Oat, soy or dairy?',
      description: 'Which milk goes in your coffee, and would you pay extra for it?',
      rewardCents: 100,
      slots: 40,
      estMinutes: 3,
      createdDaysAgo: 22,
      deadlineInDays: -8,
      tasks: [
        createSingleChoice('Which milk do you ask for?', { Dairy: 6, Oat: 5, Almond: 2, Soy: 1, None: 3 }),
        createRating('How fair is a 60-cent charge for plant milk?', 2.1),
      ],
      outcomeCounts: { approved: 6 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 18 }],
    },
  ],
};

import { TEST_LOGINS } from '../../testLogins.ts';
import type { SeedProvider } from '../seedModel.ts';
import {
  createLongText,
  createMultiChoice,
  createNumber,
  createRating,
  createShortText,
  createSingleChoice,
  makeOptional,
} from '../seedTasks.ts';

export const CALDER_MEDIA_LAB: SeedProvider = {
  email: 'media-lab@calder-university.test',
  profile: { displayName: 'Calder University Media Lab', roles: ['provider'] },
  category: 'academic',
  timeZone: 'Europe/London',
  projects: [
    {
      title: 'Where do you get your news?',
      description:
        'A yearly study of how people find, check and share the news. We ask about habits, never about how you vote.',
      rewardCents: 260,
      slots: 400,
      estMinutes: 10,
      createdDaysAgo: 0.4,
      deadlineInDays: 27,
      consentText:
        'Calder University Media Lab runs this study. Taking part is voluntary, and you can stop at any time before you submit. We store your answers without your name and publish only group results. Anonymous data may be shared with other researchers.',
      conditions: [{ field: 'language', operator: 'in', value: ['en'] }],
      tasks: [
        createMultiChoice('Where did you see news this week?', {
          'Social media': 75,
          'News sites or apps': 60,
          TV: 40,
          Podcasts: 30,
          Radio: 25,
          Print: 8,
        }),
        createNumber('How many minutes a day do you spend on news?', { max: 600, typical: [5, 70], step: 5 }),
        createRating('How much do you trust the news you see?', 2.8),
        makeOptional(
          createLongText('Describe a time you checked whether a story was true.', [
            'A storm photo looked too dramatic. A reverse image search showed it was six years old.',
            'My uncle sent a quote to the family chat and I couldn’t find it anywhere else.',
          ]),
        ),
      ],
      outcomeCounts: { submitted: 3 },
    },
    {
      title: 'Subtitles on, even in your own language?',
      description: 'More and more people watch with subtitles. We want to know who, when and why.',
      rewardCents: 120,
      slots: 250,
      estMinutes: 4,
      createdDaysAgo: 6.5,
      deadlineInDays: 23,
      tasks: [
        createSingleChoice('How often are subtitles on?', {
          Always: 5,
          'Most of the time': 4,
          Sometimes: 4,
          Never: 2,
        }),
        createMultiChoice('Why do you use them?', {
          'Dialogue is hard to hear': 70,
          'They help me focus': 45,
          'Someone is asleep nearby': 30,
          'To learn a language': 20,
        }),
        createRating('How good are automatic subtitles?', 3),
      ],
      outcomeCounts: { approved: 7, submitted: 2 },
    },
    {
      title: 'Podcast listening habits',
      description: 'When you listen, how fast, and what makes you give up on a show.',
      rewardCents: 200,
      slots: 80,
      estMinutes: 7,
      createdDaysAgo: 16,
      deadlineInDays: 6,
      tasks: [
        createNumber('How many hours of podcasts do you hear a week?', {
          max: 100,
          typical: [1, 12],
          step: 0.5,
        }),
        createSingleChoice('At what speed?', { Normal: 7, 'A little faster': 3, Double: 1 }),
        createMultiChoice('What are you doing meanwhile?', {
          Chores: 70,
          Commuting: 60,
          Exercising: 35,
          'Falling asleep': 30,
        }),
      ],
      outcomeCounts: { approved: 8, submitted: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 1.1 }],
    },
    {
      title: 'Trust in online reviews',
      description: 'How do you decide whether a five-star review is real?',
      rewardCents: 350,
      slots: 70,
      estMinutes: 12,
      createdDaysAgo: 18,
      deadlineInDays: 8,
      tasks: [
        createRating('How much do you trust online reviews?', 3),
        createSingleChoice('Which do you read first?', {
          'The lowest ratings': 6,
          'The most recent': 4,
          'The most helpful': 3,
        }),
        createLongText('What makes a review look fake?', [
          'It repeats the full product name three times.',
          'Dozens of them posted on one day.',
          'No downsides at all, and nothing about how they used it.',
        ]),
      ],
      outcomeCounts: { approved: 7, rejected: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'payoutFailed', startedDaysAgo: 3.2 }],
    },
    {
      title: 'Group chats and notification overload',
      description: 'How many chats are you in, and how many have you muted?',
      rewardCents: 550,
      slots: 30,
      estMinutes: 18,
      createdDaysAgo: 21,
      deadlineInDays: -3,
      tasks: [
        createNumber('How many group chats are you in?', { max: 500, typical: [3, 25] }),
        createRating('How much pressure do you feel to reply quickly?', 3.3),
        createShortText('What makes you mute a chat?', [
          'Good morning pictures',
          'Planning that I’m not part of',
          'Work talk at the weekend',
        ]),
      ],
      outcomeCounts: { approved: 5 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 9 }],
    },
    {
      title: 'Memory for headlines',
      description: 'Read six headlines, then tell us which you recognize.',
      rewardCents: 160,
      slots: 40,
      estMinutes: 6,
      createdDaysAgo: 27,
      deadlineInDays: -16,
      tasks: [
        createMultiChoice('Which headlines do you remember?', {
          'Library lends out tools': 60,
          'Otters return to the river': 75,
          'Town trials a four-day week': 50,
        }),
        createRating('How sure are you?', 3.5),
      ],
      outcomeCounts: { approved: 4 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'inProgress', startedDaysAgo: 19 }],
    },
  ],
};

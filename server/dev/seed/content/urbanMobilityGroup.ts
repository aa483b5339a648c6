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

export const URBAN_MOBILITY_GROUP: SeedProvider = {
  email: 'studies@urban-mobility.test',
  profile: { displayName: 'Urban Mobility Group', roles: ['provider'] },
  category: 'academic',
  timeZone: 'America/Toronto',
  projects: [
    {
      title: 'Commuting after remote work',
      description:
        'How has your trip to work changed since working from home became common? This round compares Canadian and French cities.',
      rewardCents: 325,
      slots: 125,
      estMinutes: 12,
      createdDaysAgo: 3.5,
      deadlineInDays: 20,
      conditions: [
        { field: 'country', operator: 'in', value: ['CA', 'FR'] },
        { field: 'gender', operator: 'in', value: ['female', 'nonbinary'] },
        { field: 'age', operator: 'gte', value: ['21'] },
      ],
      tasks: [
        createNumber('How many days a week do you travel to work?', { max: 7, typical: [1, 5] }),
        createSingleChoice('How do you usually get there?', {
          Car: 5,
          'Bus or tram': 4,
          'Train or metro': 4,
          Bicycle: 2,
          'On foot': 2,
        }),
        createNumber('How many minutes does it take, one way?', { max: 300, typical: [10, 70], step: 5 }),
        createRating('How safe do you feel on the way?', 3.6),
        makeOptional(
          createLongText('What one change would improve your trip?', [
            'Buses that run after 9 pm.',
            'A protected bike lane across the bridge.',
            'One ticket for both the train and the tram.',
          ]),
        ),
      ],
      outcomeCounts: { approved: 2, submitted: 3 },
    },
    {
      title: 'Walking home after dark',
      description: 'Which streets do you avoid at night, and why? The results go to city lighting planners.',
      rewardCents: 300,
      slots: 90,
      estMinutes: 10,
      createdDaysAgo: 5,
      deadlineInDays: 16,
      consentText:
        'The Urban Mobility Group runs this study. Taking part is voluntary, and you can stop at any time before you submit. We store your answers without your name and publish only group results. Anonymous data may be shared with other researchers.',
      conditions: [{ field: 'gender', operator: 'in', value: ['female', 'nonbinary'] }],
      tasks: [
        createRating('How safe do you feel walking in your neighborhood at night?', 2.9),
        createMultiChoice('What makes you change your route?', {
          'Poor lighting': 80,
          'Empty streets': 60,
          Underpasses: 45,
          'Fast traffic': 25,
        }),
        createShortText('What would help most?', [
          'Lights in the park',
          'Shops that stay open later',
          'More frequent night buses',
        ]),
      ],
      outcomeCounts: { approved: 6, submitted: 2 },
    },
    {
      title: 'Would you swap your car for an e-bike?',
      description:
        'We describe a city scheme that lends e-bikes for a month, and you tell us whether it would work for your trips.',
      rewardCents: 220,
      slots: 150,
      estMinutes: 8,
      createdDaysAgo: 13,
      deadlineInDays: 1,
      tasks: [
        createSingleChoice('Do you have the use of a car?', {
          'Yes, my own': 6,
          'Yes, a shared one': 2,
          No: 3,
        }),
        createMultiChoice('What would stop you?', {
          Traffic: 65,
          Weather: 60,
          Theft: 50,
          'Carrying children or shopping': 35,
          Distance: 30,
        }),
        createRating('How likely are you to try it for a month?', 3.3),
      ],
      outcomeCounts: { approved: 9, submitted: 2, rejected: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'withdrawn', startedDaysAgo: 10 }],
    },
    {
      title: 'Getting around after 60',
      description: 'Benches, steps, timetables and tickets: what makes a trip easy or hard for you?',
      rewardCents: 500,
      slots: 50,
      estMinutes: 15,
      createdDaysAgo: 15,
      deadlineInDays: 28,
      conditions: [{ field: 'age', operator: 'gte', value: ['60'] }],
      tasks: [
        createNumber('How many days last week did you leave home?', { max: 7, typical: [3, 7] }),
        createMultiChoice('Which of these do you use?', {
          Car: 70,
          Bus: 45,
          Train: 25,
          Taxi: 20,
          Bicycle: 12,
        }),
        createRating('How easy is it to buy a ticket?', 3),
      ],
      outcomeCounts: { approved: 4 },
    },
    {
      title: 'Bus stop information displays',
      description: 'Compare two ways of showing arrival times.',
      rewardCents: 300,
      slots: 25,
      estMinutes: 9,
      createdDaysAgo: 29,
      deadlineInDays: -12,
      tasks: [
        createSingleChoice('Which is easier to use?', {
          'Minutes until the bus arrives': 8,
          'The time it arrives': 2,
        }),
        createRating('How much do you trust live arrival times?', 3.1),
      ],
      outcomeCounts: { approved: 6 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 24 }],
    },
  ],
};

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

export const LARKSPUR_MONEY: SeedProvider = {
  email: 'research@larkspur-money.test',
  profile: { displayName: 'Larkspur Money', roles: ['provider'] },
  category: 'industry',
  timeZone: 'America/New_York',
  projects: [
    {
      title: 'First impressions of a budgeting app',
      description:
        'We’re designing an app that sorts your spending into weekly envelopes. Tell us how you budget today and react to our plans. We never ask for account details.',
      rewardCents: 600,
      slots: 25,
      estMinutes: 15,
      createdDaysAgo: 3,
      deadlineInDays: 7,
      conditions: [
        { field: 'age', operator: 'gte', value: ['21'] },
        { field: 'country', operator: 'in', value: ['US', 'CA', 'GB'] },
      ],
      tasks: [
        createSingleChoice('How do you track your spending today?', {
          'My bank’s app': 6,
          'A spreadsheet': 3,
          'A budgeting app': 2,
          'On paper': 1,
          'I don’t': 4,
        }),
        createNumber('How many times a week do you check your balance?', { max: 100, typical: [1, 12] }),
        createMultiChoice('Where do you tend to overspend?', {
          'Eating out': 70,
          Groceries: 40,
          Subscriptions: 35,
          Clothes: 25,
          Gifts: 15,
        }),
        createRating('How in control of your money do you feel?', 3.1),
        createSingleChoice('Which budget period suits you?', {
          Weekly: 4,
          'From payday to payday': 5,
          Monthly: 5,
        }),
        createRating('How useful is a “safe to spend today” figure?', 4.1),
        createRating('How comfortable are you linking a bank account?', 2.8),
        createShortText('What would you call a pot for unexpected costs?', [
          'Rainy day',
          'Just in case',
          'The oh-no fund',
          'Buffer',
        ]),
        createLongText('Tell us about the last time you gave up on a budget.', [
          'One vet bill wrecked the month and every screen turned red, so I stopped opening the app.',
          'Sorting each purchase by hand took longer than the shopping did.',
          'My income changes from week to week, and the app assumed a salary.',
        ]),
        makeOptional(
          createShortText('What should we be sure not to do?', [
            'Don’t scold me',
            'No ads for credit cards',
            'Don’t put the export behind a paywall',
          ]),
        ),
      ],
      outcomeCounts: { approved: 3, submitted: 3 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'inProgress', startedDaysAgo: 0.9 }],
    },
    {
      title:
        'Retirement planning diary for self-employed people: income swings, pensions, taxes and the advice you wish you had taken',
      description:
        'An in-depth written interview for people aged 30 and over who have been self-employed for at least three years.\n\nYou’ll describe how your income changes through the year, how you decide what to set aside, and what you would tell someone starting out. Most people take about four hours, over several sittings. Your answers are saved as you go.\n\nPlease leave out account numbers and clients’ names.',
      rewardCents: 50000,
      slots: 4,
      estMinutes: 240,
      createdDaysAgo: 8,
      deadlineInDays: 25,
      conditions: [
        { field: 'age', operator: 'gte', value: ['30'] },
        { field: 'country', operator: 'in', value: ['US', 'CA', 'GB', 'IE', 'AU', 'NZ'] },
        { field: 'language', operator: 'in', value: ['en'] },
      ],
      tasks: [
        createNumber('For how many years have you been self-employed?', { max: 70, typical: [3, 20] }),
        createLongText(
          'Walk us through your last twelve months, one season at a time. When did money arrive, when did it run short, and what did you postpone, borrow or go without in between? Include anything that surprised you, even if it seems too small to mention.',
          [
            'Spring is always strong, because clients have new budgets. July and August were nearly silent, so I paused my pension payments and didn’t restart them until November.',
          ],
        ),
        createMultiChoice('Which of these do you pay into?', {
          'A personal pension or retirement account that I opened myself': 60,
          'A pension from a job I had before I became self-employed': 35,
          'An ordinary savings account that I try not to touch': 70,
          'Nothing at the moment': 15,
        }),
        createRating('How confident are you about retiring when you want to?', 2.3),
      ],
      outcomeCounts: { submitted: 1 },
    },
    {
      title: 'Splitting bills with housemates',
      description: 'Who pays for what, who keeps track, and where it goes wrong. For people under 30.',
      rewardCents: 275,
      slots: 80,
      estMinutes: 10,
      createdDaysAgo: 9,
      deadlineInDays: 12,
      conditions: [{ field: 'age', operator: 'lte', value: ['29'] }],
      tasks: [
        createNumber('How many people do you share bills with?', { max: 20, typical: [1, 4] }),
        createSingleChoice('How do you settle up?', {
          'A payment app': 7,
          'A shared account': 2,
          Cash: 1,
          'We take turns': 3,
        }),
        createRating('How awkward is it to ask for money back?', 3.6),
      ],
      outcomeCounts: { approved: 6, submitted: 2 },
    },
    {
      title: 'Do you understand your credit card statement?',
      description:
        'Five minutes on the terms that statements use. There are no wrong answers: we’re testing the wording, not you.',
      rewardCents: 175,
      slots: 120,
      estMinutes: 5,
      createdDaysAgo: 19,
      deadlineInDays: 4,
      conditions: [{ field: 'country', operator: 'in', value: ['US'] }],
      tasks: [
        createSingleChoice('What does “minimum payment” mean to you?', {
          'The least I can pay without a fee': 8,
          'What I must pay to avoid interest': 3,
          'I’m not sure': 1,
        }),
        createRating('How clear is your latest statement?', 3),
        makeOptional(
          createShortText('Which term would you like explained?', [
            'APR',
            'Statement balance versus current balance',
            'Grace period',
          ]),
        ),
      ],
      outcomeCounts: { approved: 9, rejected: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 12 }],
    },
    {
      title: 'Saving for a first home',
      description: 'What you’re saving toward, how long you expect it to take, and which tools you trust.',
      rewardCents: 750,
      slots: 20,
      estMinutes: 20,
      createdDaysAgo: 35,
      deadlineInDays: -15,
      tasks: [
        createNumber('In how many years do you hope to buy?', { max: 40, typical: [2, 9] }),
        createRating('How achievable does it feel?', 2.4),
        createLongText('What is the biggest obstacle?', [
          'Rent rises as fast as I can save.',
          'Student loans take what would have been the deposit.',
          'Prices where I work are double those where I grew up.',
        ]),
      ],
      outcomeCounts: { approved: 5 },
      applications: [
        { email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 31 },
        { email: TEST_LOGINS.both, outcome: 'inProgress', startedDaysAgo: 17 },
      ],
    },
  ],
};

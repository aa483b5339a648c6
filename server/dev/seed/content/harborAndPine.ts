import { TEST_LOGINS } from '../../testLogins.ts';
import type { SeedProvider } from '../seedModel.ts';
import {
  createMultiChoice,
  createNumber,
  createRating,
  createShortText,
  createSingleChoice,
} from '../seedTasks.ts';

export const HARBOR_AND_PINE: SeedProvider = {
  email: 'insights@harbor-and-pine.test',
  profile: { displayName: 'Harbor & Pine Grocers', roles: ['provider'] },
  category: 'industry',
  timeZone: 'America/New_York',
  projects: [
    {
      title: 'What’s for dinner on a Tuesday?',
      description: 'Weeknight cooking as it really happens. Your answers shape our next range of meal kits.',
      rewardCents: 180,
      slots: 200,
      estMinutes: 6,
      createdDaysAgo: 1,
      deadlineInDays: 14,
      tasks: [
        createNumber('How many minutes do you spend cooking on a weeknight?', {
          max: 240,
          typical: [10, 55],
          step: 5,
        }),
        createSingleChoice('When do you decide what to make?', {
          'At the weekly shop': 3,
          'That morning': 3,
          'In front of the open fridge': 6,
        }),
        createShortText('What is your fallback dinner?', [
          'Pasta with whatever is left',
          'Eggs on toast',
          'Fried rice',
          'Quesadillas',
          'Dal and rice',
        ]),
        createRating('How much do you enjoy weeknight cooking?', 3),
      ],
      outcomeCounts: { submitted: 5, inProgress: 2 },
    },
    {
      title: 'Self-checkout: love it or leave it',
      description: 'Three quick questions about the last time you scanned your own groceries.',
      rewardCents: 75,
      slots: 500,
      estMinutes: 3,
      createdDaysAgo: 7,
      deadlineInDays: 10,
      conditions: [{ field: 'country', operator: 'notIn', value: ['FR', 'DE'] }],
      tasks: [
        createSingleChoice('With equal lines, which do you choose?', { 'Self-checkout': 6, 'A cashier': 5 }),
        createMultiChoice('What went wrong last time?', {
          'Unexpected item in the bagging area': 55,
          'Finding loose produce': 40,
          'Waiting for an age check': 30,
          Nothing: 25,
        }),
        createRating('How was it overall?', 3.2),
      ],
      outcomeCounts: { approved: 10, submitted: 3 },
      applications: [
        { email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 2.5 },
        { email: TEST_LOGINS.both, outcome: 'submitted', startedDaysAgo: 3 },
      ],
    },
    {
      title: 'Compras del súper en español',
      description:
        'Queremos mejorar nuestra aplicación en español. Cuéntanos cómo haces la compra y qué palabras usas para buscar productos.',
      rewardCents: 350,
      slots: 60,
      estMinutes: 10,
      createdDaysAgo: 10,
      deadlineInDays: 18,
      conditions: [{ field: 'language', operator: 'in', value: ['es'] }],
      tasks: [
        createSingleChoice('¿En qué idioma buscas productos?', {
          'En español': 4,
          'En inglés': 3,
          'En los dos': 5,
        }),
        createShortText('¿Qué producto te cuesta encontrar?', [
          'Jitomate',
          'Plátano macho',
          'Harina de maíz',
          'Piloncillo',
        ]),
        createRating('¿Qué tan fácil es comprar en línea?', 3.4),
      ],
      outcomeCounts: { approved: 4, submitted: 1 },
    },
    {
      title: 'Grocery delivery packaging',
      description:
        'Think of your last grocery delivery. How was it packed, and what did you do with the packaging?',
      rewardCents: 100,
      slots: 50,
      estMinutes: 4,
      createdDaysAgo: 14,
      deadlineInDays: -1,
      tasks: [
        createMultiChoice('What did it arrive in?', {
          'Paper bags': 65,
          'Plastic bags': 45,
          'Cardboard boxes': 35,
          'A returnable crate': 10,
        }),
        createShortText('What did you do with the packaging?', [
          'Recycled it',
          'The bags became bin liners',
          'Gave it back to the driver',
        ]),
        createRating('How well did it protect the food?', 3.9),
      ],
      outcomeCounts: { approved: 6, rejected: 1 },
      applications: [
        {
          email: TEST_LOGINS.participant,
          outcome: 'rejected',
          startedDaysAgo: 4.5,
          rejectReason: 'The written answers were about a different service.',
        },
      ],
    },
    {
      title: 'Loyalty cards and digital coupons',
      description: 'Which offers do you use, and which do you ignore?',
      rewardCents: 425,
      slots: 30,
      estMinutes: 12,
      createdDaysAgo: 25,
      deadlineInDays: -6,
      tasks: [
        createNumber('How many loyalty cards do you use?', { max: 50, typical: [1, 6] }),
        createSingleChoice('Which reward do you prefer?', {
          'Money off now': 8,
          'Points to spend later': 3,
          'Free products': 2,
        }),
        createRating('How comfortable are you with offers based on your purchases?', 3),
      ],
      outcomeCounts: { approved: 5 },
      applications: [
        { email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 16 },
        {
          email: TEST_LOGINS.both,
          outcome: 'rejected',
          startedDaysAgo: 20,
          rejectReason: 'The number of cards contradicts the other answers.',
        },
      ],
    },
  ],
};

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

export const NORTHFIELD_SLEEP_LAB: SeedProvider = {
  email: TEST_LOGINS.provider,
  profile: { displayName: 'Northfield Sleep Lab', roles: ['provider'] },
  category: 'academic',
  timeZone: 'America/Chicago',
  projects: [
    {
      title: 'Sleep habits and evening screen time',
      description:
        'We’re studying how phone use before bed relates to sleep quality. You’ll answer a few questions about a typical weeknight.',
      rewardCents: 200,
      slots: 100,
      estMinutes: 8,
      createdDaysAgo: 24,
      deadlineInDays: 13,
      conditions: [
        { field: 'age', operator: 'gte', value: ['18'] },
        { field: 'age', operator: 'lte', value: ['45'] },
        { field: 'language', operator: 'in', value: ['en'] },
      ],
      tasks: [
        createNumber('How many hours did you sleep last night?', { max: 24, typical: [4.5, 9.5], step: 0.5 }),
        createSingleChoice('On a typical weeknight, when do you last look at a screen?', {
          'In bed, right before sleep': 10,
          'Within 30 minutes of bed': 6,
          '30 to 60 minutes before': 3,
          'More than an hour before': 1,
        }),
        createMultiChoice('Which devices do you use in bed?', {
          Phone: 88,
          Tablet: 22,
          Laptop: 27,
          TV: 35,
          'E-reader': 18,
        }),
        createRating('How rested did you feel this morning?', 3.2),
        createShortText('What helps you wind down?', [
          'Reading a paper book, and leaving the phone charging in the kitchen.',
          'A hot shower and chamomile tea',
          'Podcasts with a sleep timer',
          'Honestly, scrolling until my eyes close',
          'Ten minutes of stretching',
          'Writing tomorrow’s to-do list so I stop rehearsing it',
          'Walking the dog around the block',
          'Reruns of a show I know by heart',
          'Rain sounds',
          'The crossword',
          'Knitting, one row after another',
          'A cold room and a heavy blanket',
        ]),
        makeOptional(
          createLongText('Is there anything else we should know about your evenings?', [
            'I work rotating shifts, so a typical weeknight changes every two weeks. I answered for my day shifts.',
            'We have a four-month-old. The phone is what keeps me awake enough during night feeds.',
            'I tried grayscale mode after 10 pm. It worked for about a week.',
            'The evening is the only time that’s mine, so I stay up even when I’m tired.',
            'My partner watches TV in bed, so some of my screen time isn’t by choice.',
          ]),
        ),
      ],
      outcomeCounts: { approved: 41, submitted: 7, rejected: 2, inProgress: 4 },
      applications: [
        { outcome: 'submitted', startedDaysAgo: 13.3 },
        { outcome: 'submitted', startedDaysAgo: 13.1 },
        { outcome: 'submitted', startedDaysAgo: 5, isFast: true },
        { outcome: 'submitted', startedDaysAgo: 2, isProfileChanged: true },
        { email: TEST_LOGINS.both, outcome: 'approved', startedDaysAgo: 9 },
      ],
    },
    {
      title: 'Night shifts and daytime sleep',
      description:
        'For people who have worked nights in the past year. Tell us how you sleep between shifts and what gets in the way.',
      rewardCents: 450,
      slots: 40,
      estMinutes: 15,
      createdDaysAgo: 6,
      deadlineInDays: 21,
      consentText:
        'Northfield Sleep Lab runs this study. Taking part is voluntary, and you can stop at any time before you submit. We store your answers without your name and publish only group results. Anonymous data may be shared with other researchers.',
      conditions: [{ field: 'age', operator: 'gte', value: ['21'] }],
      tasks: [
        createNumber('How many night shifts did you work last month?', { max: 31, typical: [3, 18] }),
        createMultiChoice('What interrupts your daytime sleep?', {
          'Noise outside': 70,
          Daylight: 55,
          'Family or housemates': 45,
          'Calls and deliveries': 40,
        }),
        createRating('How alert are you on the way home?', 2.4),
        createLongText('Describe your routine after a night shift.', [
          'Sunglasses for the drive, toast, blackout blinds, earplugs. Asleep by 8:30 on a good day.',
          'I take the kids to school first, so I sleep from nine until two and nap again before work.',
          'I can’t sleep straight away. I cook, watch something, and crash around eleven.',
        ]),
      ],
      outcomeCounts: { approved: 5, submitted: 2, inProgress: 1 },
      applications: [{ email: TEST_LOGINS.both, outcome: 'submitted', startedDaysAgo: 1.2 }],
    },
    {
      title: 'Caffeine and afternoon focus',
      description: 'A short survey on what you drink after lunch and how the rest of your working day goes.',
      rewardCents: 200,
      slots: 10,
      estMinutes: 6,
      createdDaysAgo: 1,
      deadlineInDays: 30,
      isDraft: true,
      tasks: [
        createSingleChoice('What do you usually drink after lunch?', {
          Coffee: 5,
          Tea: 3,
          'An energy drink': 1,
          'Nothing with caffeine': 3,
        }),
        createNumber('How many caffeinated drinks did you have yesterday?', { max: 20, typical: [0, 5] }),
        createRating('How focused are you at 3 pm?', 2.9),
      ],
    },
    {
      title: 'Napping at work: pilot',
      description:
        'A pilot for a larger study of short daytime naps. Your answers help us word the final questions.',
      rewardCents: 200,
      slots: 10,
      estMinutes: 5,
      createdDaysAgo: 36,
      deadlineInDays: 5,
      closedDaysAgo: 26,
      tasks: [
        createSingleChoice('Have you ever napped during a working day?', {
          'Yes, often': 2,
          'Yes, once or twice': 4,
          Never: 3,
        }),
        createNumber('How many minutes is your ideal nap?', { max: 180, typical: [10, 45], step: 5 }),
        createRating('How acceptable is napping where you work?', 2.2),
      ],
      outcomeCounts: { approved: 3 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 33 }],
    },
    {
      title: 'Dream recall on weekends',
      description:
        'Do people remember more dreams when no alarm wakes them? Three questions about last weekend.',
      rewardCents: 125,
      slots: 12,
      estMinutes: 4,
      createdDaysAgo: 30,
      deadlineInDays: 10,
      tasks: [
        createSingleChoice('Did an alarm wake you last Sunday?', { Yes: 2, No: 5 }),
        createNumber('How many dreams do you remember from last weekend?', { max: 20, typical: [0, 4] }),
        createRating('How vivid was the clearest one?', 3.4),
      ],
      outcomeCounts: { approved: 10, rejected: 1 },
      applications: [{ email: TEST_LOGINS.participant, outcome: 'approved', startedDaysAgo: 26 }],
    },
  ],
};

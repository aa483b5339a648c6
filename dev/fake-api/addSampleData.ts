import type { TaskDraftInput, User } from '@/services/api/generated/types.gen';

import { DAY_MS } from '../../server/src/domain/duration';
import type { ProjectOptions } from './builders';
import { getTimestamp } from './database';
import type { FakeApi } from './FakeApi';

const TASKS: Partial<TaskDraftInput>[] = [
  {
    type: 'singleChoice',
    prompt: 'How often does this come up for you?',
    options: ['Daily', 'Weekly', 'Less often'],
  },
  {
    type: 'multiChoice',
    prompt: 'What matters most when you choose?',
    options: ['Price', 'Time', 'Habit', 'Comfort'],
  },
  { type: 'rating', prompt: 'How happy are you with your options today?' },
  { type: 'number', prompt: 'About how many dollars a week do you spend on it?', min: 0, max: 1000 },
  { type: 'shortText', prompt: 'Describe last week’s experience in a few words.' },
  { type: 'longText', prompt: 'What one thing would you change, and why?', required: false },
];

const OPEN_PROJECTS: ProjectOptions[] = [
  { title: 'How you get to work', rewardCents: 200, estMinutes: 8 },
  {
    title: 'Your weekly grocery shop',
    description: 'Where you buy food, and what makes you switch stores.',
    category: 'industry',
    rewardCents: 350,
    estMinutes: 12,
    conditions: [{ field: 'country', operator: 'in', value: ['US', 'CA'] }],
  },
  {
    title: 'Staying active after 55',
    description: 'A university study of exercise habits in later life.',
    rewardCents: 500,
    estMinutes: 15,
    consentText: 'Your answers are anonymous, and you can stop at any time.',
    conditions: [{ field: 'age', operator: 'gte', value: ['55'] }],
  },
];

const PAID_PROJECT_TITLES = ['Coffee habits', 'Streaming subscriptions', 'Eating out', 'Working from home'];

function addHistory(api: FakeApi, participant: User, provider: User): void {
  const project = api.addProject({ provider, title: 'Paying for news online', tasks: TASKS });
  const application = api.addApplication({ project, participant, state: 'submitted' });
  api.addNotification({ user: provider, type: 'submissionReceived', application });

  PAID_PROJECT_TITLES.forEach((projectTitle, index) => {
    const createdAt = getTimestamp(-index * 8 * DAY_MS);
    api.addPayout({ participant, projectTitle, amountCents: 150 + index * 75, status: 'pending', createdAt });
  });
}

/** Adds the accounts and projects of `npm run dev:fake`. */
export function addSampleData(api: FakeApi): void {
  // No page serves onboarding here, so it completes at once, and its URL opens a blank tab.
  Object.assign(api.database.payments, { onboardingOutcome: 'active', onboardingUrl: 'about:blank' });

  const participant = api.addUser({ email: 'participant@example.com' });
  const provider = api.addProvider({ email: 'provider@example.com' });
  api.addUser({
    email: 'both@example.com',
    displayName: 'Sam Rivera',
    roles: ['participant', 'provider'],
  });

  for (const project of OPEN_PROJECTS) api.addProject({ ...project, provider, tasks: TASKS });
  addHistory(api, participant, provider);
}

import type {
  Application,
  Notification,
  OwnedProject,
  Payout,
  PayoutStatus,
  ProjectDraftInput,
  ProviderRecord,
  ReportInput,
  SubmittedAttributes,
  User,
} from '@/services/api/generated/types.gen';

type StoredProjectField =
  | keyof ProjectDraftInput
  | 'id'
  | 'providerId'
  | 'revision'
  | 'state'
  | 'closeReason'
  | 'paymentStatus'
  | 'createdAt'
  | 'updatedAt';

export type ProjectRecord = Pick<OwnedProject, StoredProjectField> & { providerRecord?: ProviderRecord };

export type ApplicationRecord = Omit<
  Application,
  'project' | 'tasks' | 'autoApprovesAt' | 'answeredCount' | 'payoutStatus' | 'paidAt'
> & { attributes: SubmittedAttributes; isProfileChanged: boolean };

export type NotificationRecord = Notification & { userId: string };

/** What the payment service would answer. */
export interface PaymentSettings {
  chargeOutcome: 'succeeded' | 'declined' | 'actionRequired' | 'pending';
  transferOutcome: PayoutStatus;
  onboardingOutcome: 'pending' | 'active';
  checkoutUrl: string;
  onboardingUrl: string;
}

/** Every list is in insertion order. Handlers and tests change the records in place. */
export interface FakeDatabase {
  pageSize: number;
  payments: PaymentSettings;
  users: User[];
  userIdByToken: Map<string, string>;
  pushTokenBySession: Map<string, string>;
  projects: ProjectRecord[];
  applications: ApplicationRecord[];
  payouts: Payout[];
  notifications: NotificationRecord[];
  hiddenProviders: { userId: string; providerId: string }[];
  reports: (ReportInput & { projectId: string; reporterId: string })[];
}

export function createDatabase(): FakeDatabase {
  return {
    pageSize: 20,
    payments: {
      chargeOutcome: 'succeeded',
      transferOutcome: 'paid',
      onboardingOutcome: 'pending',
      checkoutUrl: 'https://payments.example/checkout',
      onboardingUrl: 'https://payments.example/onboarding',
    },
    users: [],
    userIdByToken: new Map(),
    pushTokenBySession: new Map(),
    projects: [],
    applications: [],
    payouts: [],
    notifications: [],
    hiddenProviders: [],
    reports: [],
  };
}

// Shared by all instances: with equal user ids, one test's stored query cache could reach the next test.
let lastId = 0;

/** Returns a sequential id in the UUID format that the request schemas require. */
export function createId(): string {
  lastId += 1;
  return `00000000-0000-4000-8000-${String(lastId).padStart(12, '0')}`;
}

export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

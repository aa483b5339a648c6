import type { ProfileUpdate } from '../../src/api/schemas/account.ts';
import type { ProjectDraft } from '../../src/api/schemas/ownedProject.ts';
import type { SeedTask } from './seedTasks.ts';

export interface SeedUser {
  email: string;
  profile: ProfileUpdate;
  hasPayoutAccount?: boolean;
}

export interface SeedProvider extends SeedUser {
  category: ProjectDraft['category'];
  timeZone: string;
  projects: SeedProject[];
}

/** One participant's course through a project. Left `inProgress` past the deadline, it expires. */
export interface SeedApplication {
  outcome: 'inProgress' | 'withdrawn' | 'submitted' | 'approved' | 'payoutFailed' | 'rejected';
  startedDaysAgo: number;
  /** Without it, a generated participant who is eligible applies. */
  email?: string;
  rejectReason?: string;
  isFast?: boolean;
  isProfileChanged?: boolean;
}

export interface SeedProject
  extends
    Pick<ProjectDraft, 'title' | 'description' | 'rewardCents' | 'slots' | 'estMinutes'>,
    Partial<Pick<ProjectDraft, 'consentText' | 'conditions'>> {
  createdDaysAgo: number;
  /** Negative once the deadline has passed. */
  deadlineInDays: number;
  isDraft?: boolean;
  closedDaysAgo?: number;
  tasks: SeedTask[];
  /** How many generated participants reach each outcome, at random times. */
  outcomeCounts?: Partial<Record<'inProgress' | 'submitted' | 'approved' | 'rejected', number>>;
  applications?: SeedApplication[];
}

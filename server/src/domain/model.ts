export const ROLES = ['participant', 'provider'] as const;
export const GENDERS = ['female', 'male', 'nonbinary', 'undisclosed'] as const;
export const PAYOUT_ACCOUNT_STATUSES = ['none', 'pending', 'active'] as const;
export const CATEGORIES = ['industry', 'academic'] as const;
export const PROJECT_STATES = ['draft', 'published', 'closed'] as const;
export const FUNDING_STATUSES = ['unfunded', 'funded', 'refunded'] as const;
export const CLOSE_REASONS = ['provider', 'deadline', 'full', 'takedown'] as const;
export const PROJECT_SORTS = ['newest', 'highestReward', 'bestPerHour', 'endingSoon'] as const;
export const CONDITION_FIELDS = ['age', 'country', 'gender', 'language'] as const;
export const CONDITION_OPERATORS = ['gte', 'lte', 'in', 'notIn'] as const;
export const CONDITION_STATUSES = ['met', 'unmet', 'missing'] as const;
export const TASK_TYPES = [
  'singleChoice',
  'multiChoice',
  'shortText',
  'longText',
  'rating',
  'number',
] as const;
export const APPLICATION_STATES = [
  'inProgress',
  'submitted',
  'approved',
  'rejected',
  'expired',
  'withdrawn',
] as const;
export const PAYOUT_STATUSES = ['pending', 'paid', 'failed'] as const;
export const REPORT_REASONS = ['personalData', 'misleading', 'offensive', 'scam', 'other'] as const;
export const NOTIFICATION_TYPES = [
  'applicationApproved',
  'applicationRejected',
  'applicationExpired',
  'payoutPaid',
  'payoutFailed',
  'payoutAccountNeeded',
  'submissionReceived',
  'projectClosed',
  'refundIssued',
] as const;

export type Role = (typeof ROLES)[number];
export type Gender = (typeof GENDERS)[number];
export type ProjectState = (typeof PROJECT_STATES)[number];
export type CloseReason = (typeof CLOSE_REASONS)[number];
export type ConditionField = (typeof CONDITION_FIELDS)[number];
export type ConditionOperator = (typeof CONDITION_OPERATORS)[number];
export type ConditionStatus = (typeof CONDITION_STATUSES)[number];
export type TaskType = (typeof TASK_TYPES)[number];
export type ApplicationState = (typeof APPLICATION_STATES)[number];
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export type AnswerValue = string | number | string[];

export interface ProfileAttributes {
  birthYear: number | null;
  country: string | null;
  gender: Gender | null;
  languages: string[];
}

/** The attributes that a project's conditions use, as they were at Submit. */
export interface SubmittedAttributes {
  age?: number;
  country?: string;
  gender?: Gender;
  languages?: string[];
}

export interface Condition {
  field: ConditionField;
  operator: ConditionOperator;
  value: string[];
}

/** `min` and `max` bound a number's value, a text's length or a multiChoice's selection count. */
export interface TaskRules {
  type: TaskType;
  options: string[];
  required: boolean;
  min: number | null;
  max: number | null;
}

/** The signed-in user of a request. */
export interface Viewer extends ProfileAttributes {
  id: string;
  sessionId: string;
}

// Each key names its owner, so that a lookup cannot return another user's record.
export interface OwnedProjectKey {
  providerId: string;
  projectId: string;
}

export interface ApplicationKey {
  participantId: string;
  applicationId: string;
}

export interface SubmissionKey {
  providerId: string;
  applicationId: string;
}

/** HTTP status and default user-facing message of every refusal code. */
export const REFUSALS = {
  INVALID_INPUT: [400, 'Check what you entered and try again.'],
  INVALID_ANSWERS: [400, 'Some answers need another look before you can submit.'],
  IMPOSSIBLE_CONDITIONS: [400, 'Nobody can meet these conditions.'],
  CONSENT_REQUIRED: [400, 'Agree to the consent form to take part.'],
  WRONG_CODE: [400, 'That code isn’t right. Check the latest email and try again.'],
  CODE_EXPIRED: [400, 'That code has expired. Ask for a new one.'],
  CODE_LOCKED: [400, 'Too many wrong tries. Ask for a new code.'],
  UNAUTHORIZED: [401, 'Sign in to continue.'],
  INVALID_SIGNATURE: [401, 'The webhook signature is not valid.'],
  PAYMENT_DECLINED: [402, 'Your payment was declined. You weren’t charged, and your draft is saved.'],
  NOT_ELIGIBLE: [403, 'Not eligible'],
  OWN_PROJECT: [403, 'You can’t take part in your own project.'],
  ACCOUNT_SUSPENDED: [403, 'This account is suspended. Contact support to find out more.'],
  NOT_FOUND: [404, 'We couldn’t find that.'],
  FULL: [409, 'This project is full.'],
  CLOSED: [409, 'This project is closed.'],
  TOO_MANY_IN_PROGRESS: [409, 'You have 10 projects in progress. Finish or withdraw from one first.'],
  APPLICATION_EXPIRED: [409, 'This project ended before your answers were submitted.'],
  APPLICATION_WITHDRAWN: [409, 'You withdrew from this project.'],
  ALREADY_SUBMITTED: [409, 'These answers were already submitted.'],
  ALREADY_APPROVED: [409, 'This submission was already approved.'],
  ALREADY_REJECTED: [409, 'This submission was already rejected.'],
  REVIEW_PERIOD_ENDED: [409, 'The 14 days for review are over, so this submission is being approved.'],
  NOT_A_DRAFT: [409, 'This project was published, so only its title and description can change.'],
  NOT_PUBLISHED: [409, 'This project is a draft, so there’s nothing to close.'],
  DRAFT_CHANGED: [409, 'This draft has changed. Check the new total before you pay.'],
  EDIT_CONFLICT: [
    409,
    'This draft has a newer version, perhaps from another phone. Save again to replace it.',
  ],
  NO_TASKS: [409, 'Add at least one task before you publish.'],
  DEADLINE_PASSED: [409, 'The deadline has passed. Pick a later date.'],
  TOO_LARGE: [413, 'That’s more than we can take in one request.'],
  RATE_LIMITED: [429, 'Too many requests. Wait a minute and try again.'],
  INTERNAL_ERROR: [500, 'Something went wrong on our side. Try again.'],
  UNAVAILABLE: [503, 'Tuppence is busy right now. Try again in a moment.'],
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalDetails {
  message?: string;
  /** Dotted path of the request field, such as `tasks.2.options`. */
  field?: string;
  conditions?: object[];
  problems?: { taskId: string; message: string }[];
}

/** An expected refusal, whose message the app shows to the user. */
export class RefusalError extends Error {
  override name = 'RefusalError';
  readonly code: RefusalCode;
  readonly statusCode: number;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}, options?: ErrorOptions) {
    const [statusCode, defaultMessage] = REFUSALS[code];
    super(details.message ?? defaultMessage, options);
    this.code = code;
    this.statusCode = statusCode;
    this.details = details;
  }

  getResponseBody(): RefusalDetails & { code: RefusalCode; message: string } {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new RefusalError('NOT_FOUND');
  return value;
}

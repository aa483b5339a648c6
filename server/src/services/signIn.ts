import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Session, SignIn } from '../api/schemas/account.ts';
import type { DatabaseTransaction } from '../core/database.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../domain/duration.ts';
import { RefusalError } from '../domain/refusal.ts';
import {
  countCodesForIpAddress,
  countEmailUsage,
  deleteSignInCode,
  findLatestSignInCode,
  insertSignInCode,
  lockSignInKey,
  markSignInCodeUsed,
  recordFailedAttempt,
} from '../repositories/signInCodes.ts';
import { findUser, insertUser } from '../repositories/users.ts';
import type { SignInContext } from './context.ts';
import { presentUser } from './profile.ts';
import { createSession } from './sessions.ts';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const ATTEMPTS_PER_CODE = 5;
const HOURLY_LIMITS = { unusedCodesPerEmail: 10, failedAttemptsPerEmail: 20, codesPerIpAddress: 300 };

export function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Sends the email within the request, because a queued job would store the code in clear text. */
export async function sendSignInCode(
  context: SignInContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const code = context.generateSignInCode(email);
  const now = context.clock.getNow();

  const codeId = await context.database.transaction().execute(async (transaction) => {
    await lockSignInKey(transaction, ipAddress);
    await lockSignInKey(transaction, email);
    const hourAgo = addMilliseconds(now, -HOUR_MS);
    const { unusedCodeCount } = await countEmailUsage(transaction, email, hourAgo);
    const ipAddressCodeCount = await countCodesForIpAddress(transaction, ipAddress, hourAgo);
    if (
      unusedCodeCount >= HOURLY_LIMITS.unusedCodesPerEmail ||
      ipAddressCodeCount >= HOURLY_LIMITS.codesPerIpAddress
    ) {
      throw new RefusalError('RATE_LIMITED', {
        message: 'Too many codes were requested. Try again in an hour.',
      });
    }
    return insertSignInCode(transaction, {
      email,
      ipAddress,
      codeHash: hashCode(context, email, code),
      createdAt: now,
    });
  });

  try {
    await context.mailer.sendEmail({
      to: email,
      subject: `${code} is your Tuppence code`,
      heading: 'Your sign-in code',
      paragraphs: [
        'Enter this code in Tuppence. It works for 10 minutes. If you didn’t ask for it, you can ignore this email.',
      ],
      signInCode: code,
    });
  } catch (cause) {
    await deleteSignInCode(context.database, codeId);
    const message = 'We couldn’t send the email. Check the address and try again.';
    throw new RefusalError('UNAVAILABLE', { message }, { cause });
  }
}

export async function signIn(context: SignInContext, input: SignIn): Promise<Session> {
  const now = context.clock.getNow();

  // A refusal is returned, not thrown, so that the transaction commits the failed attempt.
  const result = await context.database.transaction().execute(async (transaction) => {
    await lockSignInKey(transaction, input.email);
    const refusal = await consumeCode(
      transaction,
      input.email,
      hashCode(context, input.email, input.code),
      now,
    );
    if (refusal) return refusal;

    const user =
      (await findUser(transaction, 'email', input.email)) ??
      (await insertUser(transaction, input.email, now));
    if (user.suspendedAt) return new RefusalError('ACCOUNT_SUSPENDED');
    return { token: await createSession(transaction, user.id, now), user: presentUser(user) };
  });

  if (result instanceof RefusalError) throw result;
  return result;
}

/** Only the latest code of an address is valid. */
async function consumeCode(
  transaction: DatabaseTransaction,
  email: string,
  codeHash: Buffer,
  now: Date,
): Promise<RefusalError | null> {
  const { failedAttemptCount } = await countEmailUsage(transaction, email, addMilliseconds(now, -HOUR_MS));
  if (failedAttemptCount >= HOURLY_LIMITS.failedAttemptsPerEmail) {
    return new RefusalError('RATE_LIMITED', { message: 'Too many wrong codes. Try again in an hour.' });
  }

  const code = await findLatestSignInCode(transaction, email);
  if (!code || code.usedAt || addMilliseconds(code.createdAt, CODE_LIFETIME_MS) <= now) {
    return new RefusalError('CODE_EXPIRED');
  }
  if (code.failedAttemptCount >= ATTEMPTS_PER_CODE) return new RefusalError('CODE_LOCKED');

  if (!timingSafeEqual(code.codeHash, codeHash)) {
    await recordFailedAttempt(transaction, code.id, now);
    return new RefusalError(code.failedAttemptCount + 1 < ATTEMPTS_PER_CODE ? 'WRONG_CODE' : 'CODE_LOCKED');
  }
  await markSignInCodeUsed(transaction, code.id, now);
  return null;
}

function hashCode(context: SignInContext, email: string, code: string): Buffer {
  return createHmac('sha256', context.signInCodeSecret).update(`${email}:${code}`).digest();
}

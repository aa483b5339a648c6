import type { ProfileUpdate, User } from '../api/schemas/account.ts';
import { assertBirthYearIsValid, findAttributeChanges } from '../domain/profile.ts';
import { RefusalError } from '../domain/refusal.ts';
import {
  getUserRow,
  lockUser,
  recordAttributeChange,
  updateUser,
  type UserRow,
} from '../repositories/users.ts';
import type { ServiceContext } from './context.ts';

export async function getUser(context: ServiceContext, userId: string): Promise<User> {
  return presentUser(await getUserRow(context.database, userId));
}

export async function updateProfile(
  context: ServiceContext,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  if (Object.keys(update).length === 0) return getUser(context, userId);
  const now = context.clock.getNow();
  if (typeof update.birthYear === 'number') assertBirthYearIsValid(update.birthYear, now);

  return context.database.transaction().execute(async (transaction) => {
    const previousUser = await lockUser(transaction, userId);
    const user = await updateUser(transaction, userId, update);
    for (const change of findAttributeChanges(previousUser, user)) {
      await recordAttributeChange(transaction, userId, change, now);
    }
    return presentUser(user);
  });
}

export function presentUser(user: UserRow): User {
  // The account was deleted after this request was authenticated.
  if (user.email === null) throw new RefusalError('UNAUTHORIZED');
  return { ...user, email: user.email };
}

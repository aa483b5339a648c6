import { assertBirthYearIsValid } from '../../../server/src/domain/profile';
import { RefusalError } from '../../../server/src/domain/refusal';
import type { Handlers } from '../operations';
import { filterByState, listApplicationsBy, listProjectsOwnedBy, sumBy } from '../queries';
import { createSession, createUser, SIGN_IN_CODE } from '../rules/accounts';
import { closeProject } from '../rules/projects';
import { toEarnings } from '../views/earnings';
import { toOwnedProject } from '../views/projects';

export const accountHandlers = {
  requestSignInCode: () => undefined,

  signIn({ database, body }) {
    if (body.code !== SIGN_IN_CODE) throw new RefusalError('WRONG_CODE');
    const email = body.email.trim().toLowerCase();
    const user = database.users.find((candidate) => candidate.email === email) ?? createUser(database, email);
    return { token: createSession(database, user), user };
  },

  signOut({ database, token }) {
    database.userIdByToken.delete(token);
    database.pushTokenBySession.delete(token);
  },

  getCurrentUser: ({ user }) => user,

  updateProfile({ user, body }) {
    if (typeof body.birthYear === 'number') assertBirthYearIsValid(body.birthYear, new Date());
    return Object.assign(user, body);
  },

  getDeletionSummary({ database, user }) {
    const { pendingCents, inReviewCents, payoutStatus } = toEarnings(database, user);
    const projects = filterByState(listProjectsOwnedBy(database, user), 'published');
    return {
      unpaidCents: pendingCents,
      inReviewCents,
      payoutStatus,
      inProgressCount: filterByState(listApplicationsBy(database, user), 'inProgress').length,
      publishedProjectCount: projects.length,
      refundCents: sumBy(projects, (project) => toOwnedProject(database, project).statement.closeRefundCents),
    };
  },

  deleteAccount({ database, user, token }) {
    for (const project of filterByState(listProjectsOwnedBy(database, user), 'published')) {
      closeProject(database, project, 'provider');
    }
    Object.assign(user, { email: '', displayName: '' });
    database.userIdByToken.delete(token);
  },

  getHelp: () => ({ supportEmail: 'support@tuppence.example' }),
} satisfies Partial<Handlers>;

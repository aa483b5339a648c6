import type { ProjectDetail, ProjectSortInput } from '@/services/api/generated/types.gen';
import { zProjectSortInput } from '@/services/api/generated/zod.gen';

import { RefusalError } from '../../../server/src/domain/refusal';
import type { HandlerContext, Handlers } from '../operations';
import { filterByState, getById, selectPage } from '../queries';
import { toProjectDetail } from '../views/projects';

const GET_SORT_KEY: Record<ProjectSortInput, (project: ProjectDetail) => number> = {
  newest: (project) => -Date.parse(project.createdAt),
  highestReward: (project) => -project.rewardCents,
  bestPerHour: (project) => -project.hourlyRateCents,
  endingSoon: (project) => Date.parse(project.closesAt),
};

function containsEveryWord(project: ProjectDetail, searchText: string): boolean {
  const text = `${project.title} ${project.description}`.toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

function findProjects({ database, user, query }: HandlerContext<'searchProjects'>): ProjectDetail[] {
  const hiddenProviders = database.hiddenProviders.filter(({ userId }) => userId === user.id);
  return filterByState(database.projects, 'published')
    .map((project) => toProjectDetail(database, project, user))
    .filter(
      (project) =>
        !hiddenProviders.some(({ providerId }) => providerId === project.providerId) &&
        containsEveryWord(project, query.q ?? '') &&
        project.rewardCents >= Number(query.minReward ?? 0) &&
        project.estMinutes <= Number(query.maxMinutes ?? Infinity) &&
        project.category === (query.category ?? project.category) &&
        (project.eligible || query.eligibleOnly !== 'true'),
    );
}

function unhideProvider({ database, user, path }: HandlerContext<'unhideProvider'>): void {
  database.hiddenProviders = database.hiddenProviders.filter(
    ({ userId, providerId }) => userId !== user.id || providerId !== path.id,
  );
}

export const projectHandlers = {
  searchProjects(context) {
    const getSortKey = GET_SORT_KEY[zProjectSortInput.parse(context.query.sort ?? 'newest')];
    const projects = findProjects(context)
      .reverse()
      .sort((first, second) => getSortKey(first) - getSortKey(second));
    return { ...selectPage(context.database, projects, context.query.cursor), correctedQuery: null };
  },

  countProjects: (context) => ({ count: findProjects(context).length, isCapped: false }),

  getProject({ database, user, path }) {
    const project = getById(database.projects, path.id);
    if (project.state === 'draft' && project.providerId !== user.id) throw new RefusalError('NOT_FOUND');
    return toProjectDetail(database, project, user);
  },

  reportProject({ database, user, path, body }) {
    database.reports.push({
      ...body,
      projectId: getById(database.projects, path.id).id,
      reporterId: user.id,
    });
  },

  listHiddenProviders({ database, user, query }) {
    const providers = database.hiddenProviders
      .filter(({ userId }) => userId === user.id)
      .map(({ providerId }) => ({
        id: providerId,
        displayName: getById(database.users, providerId).displayName,
      }));
    return selectPage(database, providers, query.cursor);
  },

  hideProvider(context) {
    unhideProvider(context);
    context.database.hiddenProviders.push({ userId: context.user.id, providerId: context.path.id });
  },

  unhideProvider,
} satisfies Partial<Handlers>;

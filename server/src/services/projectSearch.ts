import { sql } from 'kysely';
import type { ProjectCount, ProjectFilter, ProjectPage, ProjectSearch } from '../api/schemas/project.ts';
import type { Viewer } from '../domain/model.ts';
import type { ServiceContext } from './context.ts';
import { getProjectDetail } from './projectDetail.ts';

export async function searchProjects(
  context: ServiceContext,
  viewer: Viewer,
  search: ProjectSearch,
): Promise<ProjectPage> {
  const rows = await context.database
    .selectFrom('projects')
    .select('id')
    .where('state', '=', 'published')
    .where(sql<boolean>`strpos(lower(title), lower(${search.q ?? ''})) > 0`)
    .orderBy('publishedAt', 'desc')
    .limit(20)
    .execute();
  const items = await Promise.all(
    rows.map(({ id }) => getProjectDetail({ ...context, publicUrl: '' }, viewer, id)),
  );
  return { items, nextCursor: null, correctedQuery: null };
}

export async function countProjects(
  context: ServiceContext,
  viewer: Viewer,
  filter: ProjectFilter,
): Promise<ProjectCount> {
  const { items } = await searchProjects(context, viewer, { ...filter, sort: 'newest' });
  return { count: items.length, isCapped: false };
}

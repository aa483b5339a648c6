import type { User } from '@/services/api/generated/types.gen';

import { requireFound } from '../../server/src/domain/refusal';
import type { ApplicationRecord, FakeDatabase, ProjectRecord } from './database';

export function getById<Row extends { id: string }>(rows: Row[], id: string): Row {
  return requireFound(rows.find((row) => row.id === id));
}

export function listProjectsOwnedBy(database: FakeDatabase, provider: User): ProjectRecord[] {
  return database.projects.filter((project) => project.providerId === provider.id);
}

export function listApplicationsBy(database: FakeDatabase, participant: User): ApplicationRecord[] {
  return database.applications.filter((application) => application.participantId === participant.id);
}

export function listApplicationsTo(database: FakeDatabase, project: ProjectRecord): ApplicationRecord[] {
  return database.applications.filter((application) => application.projectId === project.id);
}

/** Returns the submitted and reviewed applications to the provider's projects, oldest first. */
export function listSubmissionsTo(database: FakeDatabase, provider: User): ApplicationRecord[] {
  return listProjectsOwnedBy(database, provider)
    .flatMap((project) => listApplicationsTo(database, project))
    .filter((application) => application.submittedAt !== null)
    .sort((first, second) => String(first.submittedAt).localeCompare(String(second.submittedAt)));
}

export function filterByState<Row extends { state: string }>(rows: Row[], state: Row['state']): Row[] {
  return rows.filter((row) => row.state === state);
}

export function sumBy<Row>(rows: Row[], getValue: (row: Row) => number): number {
  return rows.reduce((total, row) => total + getValue(row), 0);
}

/** Rows with equal timestamps come in reverse insertion order. */
export function sortLatestFirst<Row>(rows: Row[], getRowTimestamp: (row: Row) => string): Row[] {
  return [...rows]
    .reverse()
    .sort((first, second) => getRowTimestamp(second).localeCompare(getRowTimestamp(first)));
}

/** The cursor is the index of the page's first item. */
export function selectPage<Item>(
  { pageSize }: FakeDatabase,
  items: Item[],
  cursor = '0',
): { items: Item[]; nextCursor: string | null } {
  const endIndex = Number(cursor) + pageSize;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

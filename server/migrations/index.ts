import type { Migration } from 'kysely';
import * as accounts from './0001_accounts.ts';
import * as projects from './0002_projects.ts';
import * as applications from './0003_applications.ts';
import * as payments from './0004_payments.ts';
import * as notifications from './0005_notifications.ts';
import * as search from './0006_search.ts';
import * as projectSummaries from './0007_project_summaries.ts';

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_projects': projects,
  '0003_applications': applications,
  '0004_payments': payments,
  '0005_notifications': notifications,
  '0006_search': search,
  '0007_project_summaries': projectSummaries,
};

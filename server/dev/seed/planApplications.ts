import type { Random } from './Random.ts';
import type { SeedApplication, SeedProject } from './seedModel.ts';

const COUNTED_OUTCOMES = ['approved', 'rejected', 'submitted', 'inProgress'] as const;
const OLDEST_START_DAYS_AGO = { approved: Infinity, rejected: Infinity, submitted: 8, inProgress: 1 };

/** Returns the project's written applications, and one with a random start for each counted outcome. */
export function planApplications(random: Random, project: SeedProject): SeedApplication[] {
  const {
    createdDaysAgo,
    closedDaysAgo = 0,
    deadlineInDays,
    outcomeCounts = {},
    applications = [],
  } = project;
  // The margin leaves time to finish the longest project.
  const newestStartDaysAgo = Math.max(closedDaysAgo, -deadlineInDays) + 0.3;

  const generatedApplications = COUNTED_OUTCOMES.flatMap((outcome) =>
    Array.from({ length: outcomeCounts[outcome] ?? 0 }, () => ({
      outcome,
      startedDaysAgo: random.getNumber(
        newestStartDaysAgo,
        Math.min(createdDaysAgo, OLDEST_START_DAYS_AGO[outcome]),
      ),
    })),
  );
  return [...applications, ...generatedApplications];
}

import type {
  ApplicationPage,
  ApplicationState,
  ApplicationSummary,
} from '@/services/api/generated/types.gen';

export type WorkRow =
  | { type: 'section'; key: string; state: ApplicationState; total: number }
  | { type: 'application'; key: string; application: ApplicationSummary };

interface WorkSources {
  /** Grouped by state, in-progress applications first. */
  listed: ApplicationSummary[];
  counts: ApplicationPage['counts'] | undefined;
  /** The in-progress applications on this phone. A cached list can be older than them, or missing. */
  stored: ApplicationSummary[];
}

export function buildWorkRows({ listed, counts, stored }: WorkSources): WorkRow[] {
  const unlisted = stored.filter(({ id }) => !listed.some((application) => application.id === id));
  // An application that changed state between two page requests is on both pages.
  const applications = [...unlisted, ...listed].filter(
    ({ id }, index, all) => all.findIndex((application) => application.id === id) === index,
  );

  return applications.flatMap((application, index): WorkRow[] => {
    const { id, state } = application;
    const row: WorkRow = { type: 'application', key: id, application };
    if (applications[index - 1]?.state === state) return [row];

    const total = (counts?.[state] ?? 0) + (state === 'inProgress' ? unlisted.length : 0);
    return [{ type: 'section', key: state, state, total }, row];
  });
}

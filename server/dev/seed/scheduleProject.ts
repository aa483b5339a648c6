import { DateTime } from 'luxon';
import { projectDraftSchema } from '../../src/api/schemas/ownedProject.ts';
import { DAY_MS } from '../../src/domain/duration.ts';
import type { OwnedProjectKey } from '../../src/domain/model.ts';
import { createDraft } from '../../src/services/drafts.ts';
import { closeOverdueProjects, closeProject } from '../../src/services/projectClosure.ts';
import { publishProject } from '../../src/services/publish.ts';
import { submitPageForm } from '../payment-service/submitPageForm.ts';
import { scheduleApplications } from './scheduleApplications.ts';
import { getSeededUser, type SeedContext } from './SeedContext.ts';
import type { SeedProject, SeedProvider } from './seedModel.ts';
import { sendPendingPayments } from './sendPendingPayments.ts';

export function scheduleProject(context: SeedContext, provider: SeedProvider, project: SeedProject): void {
  const { clock } = context;
  const providerId = getSeededUser(context, provider.email).id;
  const deadline = DateTime.fromMillis(clock.endTimeMs, { zone: provider.timeZone }).plus({
    days: project.deadlineInDays,
  });
  const draft = projectDraftSchema.parse({
    conditions: [],
    ...project,
    category: provider.category,
    timeZone: provider.timeZone,
    deadline: deadline.toISODate(),
    tasks: project.tasks.map((task) => task.draft),
  });

  clock.addStep(project.createdDaysAgo, async () => {
    const { id, closesAt } = await createDraft(context, providerId, draft);
    if (project.isDraft) return;

    const key = { providerId, projectId: id };
    await fundProject(context, key);
    scheduleApplications(context, key, project);

    const closedDaysAgo = project.closedDaysAgo ?? (clock.endTimeMs - closesAt.getTime()) / DAY_MS;
    if (closedDaysAgo < 0) return;
    clock.addStep(closedDaysAgo, async () => {
      await (project.closedDaysAgo === undefined
        ? closeOverdueProjects(context)
        : closeProject(context, key));
      await sendPendingPayments(context);
    });
  });
}

async function fundProject(context: SeedContext, key: OwnedProjectKey): Promise<void> {
  const { paymentUrl } = await publishProject(context, key);
  if (paymentUrl === null) return;
  await submitPageForm(paymentUrl, 'succeeded');
  // No server listens for the webhook yet. Publishing again reads the charge's outcome.
  await publishProject(context, key);
}

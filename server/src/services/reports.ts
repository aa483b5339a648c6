import type { Report } from '../api/schemas/project.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { enqueueJobs } from '../repositories/jobQueue.ts';
import { findProjectView } from '../repositories/projectViews.ts';
import { getReport, upsertReport } from '../repositories/reports.ts';
import type { DeliveryContext, ServiceContext } from './context.ts';

const REASON_LABELS: Record<Report['reason'], string> = {
  personalData: 'Asks for personal data',
  misleading: 'Misleading',
  offensive: 'Offensive',
  scam: 'Scam',
  other: 'Something else',
};

export async function reportProject(
  context: ServiceContext,
  report: Report & { reporterId: string; projectId: string },
): Promise<void> {
  const project = requireFound(await findProjectView(context.database, report.projectId, report.reporterId));
  if (project.providerId === report.reporterId) {
    throw new RefusalError('OWN_PROJECT', { message: 'You can’t report your own project.' });
  }

  await context.database.transaction().execute(async (transaction) => {
    const reportId = await upsertReport(transaction, { ...report, createdAt: context.clock.getNow() });
    if (reportId) await enqueueJobs(transaction, 'sendReportEmail', [reportId]);
  });
}

export async function sendReportEmail(context: DeliveryContext, reportId: string): Promise<void> {
  const report = await getReport(context.database, reportId);
  await context.mailer.sendEmail({
    to: context.supportEmail,
    subject: `Project reported: ${report.title}`,
    heading: 'A participant reported a project',
    paragraphs: [
      `Project: “${report.title}” (${report.projectId})`,
      `Provider: ${report.providerId}`,
      `Reporter: ${report.reporterId}`,
      `Reason: ${REASON_LABELS[report.reason]}`,
    ],
    quote: report.details || undefined,
  });
}

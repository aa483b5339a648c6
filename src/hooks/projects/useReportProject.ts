import { useMutation } from '@tanstack/react-query';

import { useConfirmedAction, type ConfirmedAction } from '@/hooks/api/useConfirmedAction';
import { reportProjectMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import type { ReportInput } from '@/services/api/generated/types.gen';

export function useReportProject(projectId: string, onReported: () => void): ConfirmedAction<ReportInput> {
  const { mutateAsync } = useMutation(reportProjectMutation());
  return useConfirmedAction(
    (report: ReportInput) => mutateAsync({ path: { id: projectId }, body: report }),
    onReported,
  );
}

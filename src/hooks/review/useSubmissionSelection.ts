import { useState } from 'react';

import { useAndroidBackHandler } from '@/hooks/navigation/useAndroidBackHandler';
import type { SubmissionSummary } from '@/services/api/generated/types.gen';

interface SubmissionSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Leaves out selected submissions that have since left the queue. */
  selectedSubmissions: SubmissionSummary[];
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  toggleSubmission: (applicationId: string) => void;
}

export function useSubmissionSelection(submissions: readonly SubmissionSummary[]): SubmissionSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  // An emptied queue ends selection mode, which would otherwise return with the next submission.
  if (selectedIds !== null && submissions.length === 0) setSelectedIds(null);

  useAndroidBackHandler(endSelection, { enabled: selectedIds !== null });

  function endSelection(): void {
    setSelectedIds(null);
  }

  function toggleSubmission(applicationId: string): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(applicationId)) nextIds.add(applicationId);
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectedSubmissions: submissions.filter(({ id }) => selectedIds?.has(id)),
    startSelection: () => setSelectedIds(new Set()),
    endSelection,
    toggleSubmission,
  };
}

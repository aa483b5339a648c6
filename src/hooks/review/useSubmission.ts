import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSubmissionOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { Submission } from '@/services/api/generated/types.gen';

export function useSubmission(applicationId: string): UseQueryResult<Submission> {
  return useQuery(getSubmissionOptions({ path: { id: applicationId } }));
}

import type { QueryClient } from '@tanstack/react-query';

import { getOwnedProjectOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import type { OwnedProject } from '@/services/api/generated/types.gen';

/** Caches the project that a mutation returned, so that its page shows it before the refetch ends. */
export function storeOwnedProject(queryClient: QueryClient, project: OwnedProject): void {
  queryClient.setQueryData(getOwnedProjectOptions({ path: { id: project.id } }).queryKey, project);
}

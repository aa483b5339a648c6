import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { invalidateOperations, type OperationId } from '@/services/api/queryClient';

/** For changes that come from outside a mutation. A mutation declares `meta.invalidates`. */
export function useInvalidateOperations(): (operationIds: readonly OperationId[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback((operationIds) => invalidateOperations(queryClient, operationIds), [queryClient]);
}

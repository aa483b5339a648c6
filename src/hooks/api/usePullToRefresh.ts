import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list's pull to refresh. The spinner shows for a pull, and not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

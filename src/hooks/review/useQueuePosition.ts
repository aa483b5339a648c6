import { useReviewQueue } from './useReviewQueue';

interface QueuePosition {
  /** Starts at 1. Undefined when the submission is not among the loaded pages. */
  position: number | undefined;
  waitingCount: number;
  /** The following submission, or the oldest one after the last. Undefined when no other waits. */
  nextApplicationId: string | undefined;
}

export function useQueuePosition(applicationId: string, projectId: string | undefined): QueuePosition {
  const { items = [], waitingCount } = useReviewQueue(projectId);
  const index = items.findIndex(({ id }) => id === applicationId);
  const next = items[index + 1] ?? items.find(({ id }) => id !== applicationId);

  return {
    position: index === -1 ? undefined : index + 1,
    waitingCount: Math.max(waitingCount, items.length),
    nextApplicationId: next?.id,
  };
}

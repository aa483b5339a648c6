export function useReviewBadgeCount(): number {
  return 0;
}

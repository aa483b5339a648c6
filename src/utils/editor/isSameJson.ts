/** Compares form values, whose keys keep the order in which they were created. */
export function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

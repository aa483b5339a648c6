/** Counts as the server does: `'👍'.length` is 2, but it is one code point. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

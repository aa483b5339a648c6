/** Removes what PostgreSQL cannot store (NUL, lone surrogates) and surrounding whitespace. */
export function sanitizeText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

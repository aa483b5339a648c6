const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/**
 * Removes what PostgreSQL cannot store (NUL, lone surrogates) and surrounding whitespace.
 * Text with no visible character, such as a zero-width space, becomes empty.
 */
export function sanitizeText(text: string): string {
  const storableText = text.toWellFormed().replaceAll('\0', '');
  return INVISIBLE_TEXT_PATTERN.test(storableText) ? '' : storableText.trim();
}

export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}(?!\d)/;

/** Returns the digits of a partly typed code, or the whole code inside pasted text. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const codeText = WHOLE_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

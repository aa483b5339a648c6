const CORRECTABLE_WORD = /(?<![\p{L}\p{M}\p{N}])[\p{L}\p{M}]{4,40}(?![\p{L}\p{M}\p{N}])/gu;

/** A shorter word, or one with a digit, is one typo away from too many unrelated words. */
export function listCorrectableWords(text: string): string[] {
  return [...new Set(text.match(CORRECTABLE_WORD))];
}

/** Keeps the rest of `text` as it was typed. A word stays when `getReplacement` returns undefined. */
export function replaceWords(text: string, getReplacement: (word: string) => string | undefined): string {
  return text.replaceAll(CORRECTABLE_WORD, (word) => getReplacement(word) ?? word);
}

/** A regular expression for `word` with one character added, removed, replaced or swapped with the next. */
export function buildTypoPattern(word: string): string {
  const characters = Array.from(word, (character) => (/[\p{L}\p{M}]/u.test(character) ? character : '.'));
  const alternatives = characters.flatMap((character, index) => {
    const before = characters.slice(0, index).join('');
    const [next = '', ...rest] = characters.slice(index + 1);
    const after = rest.join('');
    return [
      `${before}.?${next}${after}`,
      `${before}.${character}${next}${after}`,
      `${before}${next}${character}${after}`,
    ];
  });
  return `(?:${alternatives.join('|')})`;
}

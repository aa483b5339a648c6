/** Returns the first character of the first and last words of `name`, in capitals. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const outerWords = words.filter((_word, index) => index === 0 || index === words.length - 1);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

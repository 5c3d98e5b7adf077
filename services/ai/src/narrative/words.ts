export function wordsOf(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function countWords(text: string): number {
  return wordsOf(text).length;
}

/** A set from words written one after another. */
export function wordSet(words: string): Set<string> {
  return new Set(wordsOf(words));
}

/** A pattern that matches any one of the words; `_` stands for a space. */
export function anyOf(words: string): string {
  return `(?:${wordsOf(words).join('|').replaceAll('_', ' ')})`;
}

/** A word in lower case, without the punctuation around it. */
export function bare(word = ''): string {
  return word.toLowerCase().replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '');
}

export function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
}

/** Leaves "iPad" and "pH" alone. */
export function capitalise(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

const britishList = new Intl.ListFormat('en-GB');

/** "Ada, Tom and Isla" */
export function listOf(items: string[]): string {
  return britishList.format(items);
}

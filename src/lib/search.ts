/** Letters that are not a plain letter plus an accent, and so survive decomposition. */
const WHOLE_LETTERS: Readonly<Record<string, string>> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss' };

/** The text without case, accents, spaces or punctuation: "Tri-X" becomes "trix". */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[łøđß]/g, (letter) => WHOLE_LETTERS[letter] ?? letter)
    .replace(/[\u0300-\u036f\s\p{P}+=|~^`<>´]+/gu, '');
}

/** One key for several texts. Nobody types the character between them, so no word matches across two. */
export function keyOf(...texts: readonly (string | 0 | null | undefined)[]): string {
  return searchKey(texts.map((text) => text || '').join('\0'));
}

export function wordsOf(query: string): string[] {
  return query.split(/\s+/).map(searchKey);
}

/** Keeps the items whose `key` holds every word of the query, in any order. */
export function search<Item extends { readonly key: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = wordsOf(query);
  return items.filter(({ key }) => words.every((word) => key.includes(word)));
}

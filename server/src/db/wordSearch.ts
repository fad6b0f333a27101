import { and, ilike, type Column, type SQL } from 'drizzle-orm';

export function wordsOf(query: string): string[] {
  return [...new Set(query.match(/\S+/g))];
}

/** Parts of words match too, so it works while typing and in scripts without spaces. */
export function hasWords(text: Column | SQL, words: string[]): SQL | undefined {
  const literal = (word: string): string => word.replace(/[\\%_]/g, '\\$&');
  return and(...words.map(word => ilike(text, `%${literal(word)}%`)));
}

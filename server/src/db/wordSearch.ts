import { sql, type Column, type SQL } from 'drizzle-orm';

export function wordsOf(query: string): string[] {
  return [...new Set(query.match(/\S+/g))];
}

/**
 * Whether `text` contains each of `words` as a substring, ignoring case.
 * Unlike one ILIKE for each word, this lowercases `text` only once.
 */
export function matchAllWords(text: Column | SQL, words: string[]): SQL {
  const patterns = words.map(word => {
    const escaped = word.replace(/[\\%_]/g, '\\$&');
    return sql`lower(${`%${escaped}%`})`;
  });
  return sql`lower(${text}) like all (array[${sql.join(patterns, sql`, `)}]::text[])`;
}

/**
 * The queries exactly as they are sent. SearXNG reads a word that starts with
 * `!`, `:` or `<` as a command, and `!!` hands the query to an outside site.
 */
export function plainQueries(queries: string[]): string[] {
  const plain = queries.map(query =>
    query
      .toWellFormed()
      .split(/[\s\p{Cc}]+/u)
      .map(word => word.replace(/^[!:<]+/, ''))
      .filter(Boolean)
      .join(' '),
  );
  const folded = plain.map(query => query.toLowerCase());
  return plain.filter(
    (query, index) => query && folded.indexOf(query.toLowerCase()) === index,
  );
}

/** The question's language, with the user's region where the two go together. */
export function searchLanguage(language: string, locale: string): string {
  const { language: spoken, region = '' } = new Intl.Locale(locale);
  return spoken === language && /^[A-Z]{2}$/.test(region)
    ? `${language}-${region}`
    : language;
}

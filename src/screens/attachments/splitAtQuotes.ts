/** Splits `text` so that the segments at odd indexes are occurrences of `quotes`. */
export function splitAtQuotes(text: string, quotes: string[]): string[] {
  const patterns = quotes
    .filter(Boolean)
    .map(quote => quote.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return patterns.length > 0
    ? text.split(new RegExp(`(${patterns.join('|')})`))
    : [text];
}

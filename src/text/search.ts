/** Lowercases `text` and removes its diacritics. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/**
 * Returns a filter that keeps the items whose text contains every word of `query`,
 * ignoring case and diacritics. Texts are cached by item, so items must be immutable.
 */
export function createWordFilter<Item extends object>(
  getText: (item: Item) => string,
): (items: Item[], query: string) => Item[] {
  const searchTexts = new WeakMap<Item, string>();

  function getSearchText(item: Item): string {
    let searchText = searchTexts.get(item);
    if (searchText === undefined) {
      searchText = normalizeText(getText(item));
      searchTexts.set(item, searchText);
    }
    return searchText;
  }

  return (items, query) => {
    const words = splitWords(normalizeText(query));
    if (words.length === 0) {
      return items;
    }
    return items.filter(item =>
      words.every(word => getSearchText(item).includes(word)),
    );
  };
}

/** Splits `text` so that the segments at odd indexes are occurrences of `phrases`. */
export function splitAtPhrases(
  text: string,
  phrases: string[],
  { ignoreCase = false }: { ignoreCase?: boolean } = {},
): string[] {
  const patterns = phrases
    .filter(Boolean)
    // The first matching alternative wins, so a phrase must precede its own prefixes.
    .sort((a, b) => b.length - a.length)
    .map(phrase => phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  if (patterns.length === 0) {
    return [text];
  }
  return text.split(
    new RegExp(`(${patterns.join('|')})`, ignoreCase ? 'i' : ''),
  );
}

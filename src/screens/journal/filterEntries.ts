import type { JournalEntry } from '@binnacle/protocol';

const searchTextCache = new WeakMap<JournalEntry, string>();

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    const tags = entry.tags.map(tag => `#${tag}`);
    searchText = normalizeText([entry.title, entry.body, ...tags].join(' '));
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

/** The `entries` that contain every word of `query`. It runs on the device, so it works offline. */
export function filterEntries(
  entries: JournalEntry[],
  query: string,
): JournalEntry[] {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) {
    return entries;
  }
  return entries.filter(entry =>
    words.every(word => getSearchText(entry).includes(word)),
  );
}

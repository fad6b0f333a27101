import type { Detail } from '@binnacle/protocol';

const LABELS_BY_KEY = new Map([['outgoing', 'Sent from your server']]);

/** Converts `fileName` to "File name". */
function formatLabel(key: string): string {
  const words = key.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return (
    LABELS_BY_KEY.get(key) ?? words.charAt(0).toUpperCase() + words.slice(1)
  );
}

/** Returns one detail per leaf of `value`, labelled with the nearest object key. */
export function flattenFacts(value: unknown, key = ''): Detail[] {
  if (value === null || value === undefined || value === '') {
    return [];
  }
  if (Array.isArray(value)) {
    return value.flatMap(item => flattenFacts(item, key));
  }
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([childKey, child]) =>
      flattenFacts(child, childKey),
    );
  }
  return [{ label: formatLabel(key), value: String(value) }];
}

import type { JournalEntry } from '@binnacle/protocol';
import { createWordFilter } from '../../text/search';

/** Runs on the device, so it works offline. */
export const filterEntries = createWordFilter<JournalEntry>(
  ({ title, body, tags }) =>
    [title, body, ...tags.map(tag => `#${tag}`)].join(' '),
);

import { getEntryHeading, type JournalEntry } from '@binnacle/protocol';
import type { Source } from '../../evidence/source';
import type { JournalLabels } from './labels';

export function toSource(entry: JournalEntry, getLabel: JournalLabels): Source {
  return {
    title: getEntryHeading(entry) || getLabel('untitled'),
    source: 'Journal',
    publishedAt: entry.date,
    journalEntryId: entry.id,
    parts: [{ text: entry.body.trim() || entry.title }],
  };
}

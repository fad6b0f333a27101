import type { JournalEntry } from '@binnacle/protocol';
import { citeSource } from '../../evidence/citation';
import type { Output, View } from '../tool';
import { toSource } from './entrySource';
import type { JournalLabels } from './labels';

/** One cited item for each of `entries`, which are the newest of `totalCount` matches. */
export function buildEntryTimeline(
  entries: JournalEntry[],
  totalCount: number,
  getLabel: JournalLabels,
): View & Output {
  const events = entries.toReversed().map(entry => ({
    date: entry.date,
    citation: citeSource(toSource(entry, getLabel)),
  }));
  const payload = {
    title: getLabel('timeline'),
    items: events.map(({ date, citation }) => ({
      at: date,
      label: citation.title,
      citations: [citation.id],
    })),
    caption:
      entries.length < totalCount
        ? getLabel('newestEntries', {
            count: entries.length,
            total: totalCount,
          })
        : undefined,
  };
  return {
    tiles: [{ key: 'timeline', type: 'timeline', section: 'data', payload }],
    citations: events.map(({ citation }) => citation),
    findings: events.map(({ date, citation }) => ({
      text: `${date}: ${citation.title}`,
      citations: [citation],
    })),
  };
}

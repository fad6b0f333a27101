import { selectLocale } from '../../model/language';
import { definePhrases, type Say } from '../../model/phrases';

const PHRASES = {
  untitled: 'Untitled entry',
  noEntriesTitle: 'No entries found',
  noEntries:
    'Your journal has no entries that match. Try other words or dates.',
  noMoodsTitle: 'No moods recorded',
  noMoods: 'None of these entries has a mood. You can set one in the editor.',
  oneEntry: '1 entry',
  entries: '{count} entries',
  someEntries: '{count} of {total} entries',
  words: 'Words',
  from: 'From',
  to: 'To',
  date: 'Date',
  mood: 'Mood',
  moodTitle: 'Your mood',
  averageMood: 'Average mood',
  moodUnit: 'of 5',
  ratedEntries: 'Entries with a mood',
  moodByDay: 'Mood by day',
  moodByMonth: 'Mood by month',
  moodAverage:
    'Your mood averaged {average} out of 5 over {count} entries, from {from} to {to}.',
  moodSingle: 'Your mood was {mood} out of 5 on {date}.',
  moodHighest: 'It was highest ({mood}) on {date}.',
  moodLowest: 'It was lowest ({mood}) on {date}.',
  method: 'Method',
  moodMethod: 'The mean mood, from 1 to 5, of the entries that have one.',
  timeline: 'Journal timeline',
  newestEntries: 'The newest {count} of {total} entries.',
  savedTitle: 'Saved to your journal',
  saved: 'Saved “{title}” to your journal for {date}.',
  savedSummary: 'Entry saved',
  truncated: 'It was shortened to fit in one entry.',
  sources: 'Sources',
  open: 'Open entry',
};
export type JournalLabels = Say<keyof typeof PHRASES>;

export const loadJournalLabels = definePhrases(PHRASES);

/** Formats a YYYY-MM-DD `date`, using `locale` if it belongs to the question's `language`. */
export function formatEntryDate(
  date: string,
  language: string,
  locale: string,
): string {
  return new Date(date).toLocaleDateString(selectLocale(language, locale), {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

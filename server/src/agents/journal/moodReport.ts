import type { JournalEntry } from '@binnacle/protocol';
import { citeSource } from '../../evidence/citation';
import { cardOf } from '../../evidence/tiles/card';
import { ANSWER_SLOT, joinPieces, type Piece } from '../../evidence/view';
import type { MoodStatistics } from '../../journal/moodStatistics';
import type { Finding, Output, StepContext, View } from '../tool';
import { toSource } from './entrySource';
import { formatEntryDate, type JournalLabels } from './labels';

function describeMood(
  statistics: MoodStatistics,
  { language, task }: StepContext,
  getLabel: JournalLabels,
): Finding[] {
  const { entryCount, average, highest, lowest } = statistics;
  const formatDate = (date: string): string =>
    formatEntryDate(date, language, task.locale);
  const describeEntry = (
    phrase: 'moodSingle' | 'moodHighest' | 'moodLowest',
    entry: JournalEntry,
  ): Finding => ({
    text: getLabel(phrase, {
      mood: String(entry.mood),
      date: formatDate(entry.date),
    }),
    citations: [citeSource(toSource(entry, getLabel))],
  });

  if (entryCount === 1) {
    return [describeEntry('moodSingle', highest)];
  }
  const overall: Finding = {
    text: getLabel('moodAverage', {
      average: average.toLocaleString(language),
      count: entryCount.toLocaleString(language),
      from: formatDate(statistics.firstDate),
      to: formatDate(statistics.lastDate),
    }),
    citations: [],
  };
  return highest.mood === lowest.mood
    ? [overall]
    : [
        overall,
        describeEntry('moodHighest', highest),
        describeEntry('moodLowest', lowest),
      ];
}

function buildMoodTiles(
  { entryCount, average, interval, points }: MoodStatistics,
  getLabel: JournalLabels,
): Piece {
  const method = [{ label: getLabel('method'), value: getLabel('moodMethod') }];
  const title = getLabel(interval === 'day' ? 'moodByDay' : 'moodByMonth');
  const seriesName = getLabel('mood');
  return {
    tiles: [
      {
        key: 'average',
        type: 'metric',
        section: 'numbers',
        payload: {
          label: getLabel('averageMood'),
          value: average,
          unit: getLabel('moodUnit'),
          method,
        },
      },
      {
        key: 'count',
        type: 'metric',
        section: 'numbers',
        payload: {
          label: getLabel('ratedEntries'),
          value: entryCount,
          unit: '',
        },
      },
      {
        key: 'chart',
        type: 'chart',
        section: 'data',
        payload: {
          title,
          kind: 'line',
          axis: 'time',
          series: [{ name: seriesName, points }],
          method,
        },
      },
    ],
    tables: [
      {
        name: title,
        columns: [getLabel('date'), seriesName],
        rows: points.map(({ x, y }) => [x, y]),
      },
    ],
  };
}

/** A card, metrics and a chart whose numbers all come from `statistics`, never from the model. */
export function buildMoodReport(
  statistics: MoodStatistics,
  step: StepContext,
  getLabel: JournalLabels,
): View & Output {
  const pieces = cardOf(describeMood(statistics, step, getLabel), {
    ...ANSWER_SLOT,
    title: getLabel('moodTitle'),
  });
  if (statistics.entryCount > 1) {
    pieces.push(buildMoodTiles(statistics, getLabel));
  }
  return joinPieces(pieces, []);
}

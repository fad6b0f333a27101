import { entryDateSchema, type Detail } from '@binnacle/protocol';
import * as z from 'zod';
import type { Database } from '../../db/database';
import { createNoticePiece } from '../../evidence/tiles/card';
import { ANSWER_SLOT, joinPieces } from '../../evidence/view';
import { writeAnswer } from '../../evidence/writeAnswer';
import { loadMoodStatistics } from '../../journal/moodStatistics';
import {
  countEntries,
  findRelevantEntries,
  matchFilter,
  selectEntries,
  type EntryFilter,
} from '../../journal/search';
import { extractKeywordPrefixes } from '../../journal/searchText';
import type { StepContext, StepResult, Tool } from '../tool';
import { toSource } from './entrySource';
import { buildEntryTimeline } from './entryTimeline';
import { loadJournalLabels, type JournalLabels } from './labels';
import { buildMoodReport } from './moodReport';

const MAX_ENTRIES_PER_ANSWER = 30;

const argumentsSchema = z.object({
  words: z.string().trim().max(200),
  from: entryDateSchema.nullable(),
  to: entryDateSchema.nullable(),
  show: z.enum(['answer', 'mood', 'timeline']),
});
type ReadArguments = z.infer<typeof argumentsSchema>;

interface ReadRequest {
  db: Database;
  args: ReadArguments;
  filter: EntryFilter;
  matchCount: number;
  step: StepContext;
  getLabel: JournalLabels;
}

function createNotice(title: string, message: string): StepResult {
  const notice = createNoticePiece([message], { ...ANSWER_SLOT, title });
  return { ...joinPieces([notice], []), summary: title };
}

function describeCount(count: number, request: ReadRequest): string {
  const { matchCount: total, getLabel } = request;
  if (count < total) {
    return getLabel('someEntries', { count, total });
  }
  return getLabel(count === 1 ? 'oneEntry' : 'entries', { count });
}

async function readAnswer(request: ReadRequest): Promise<StepResult> {
  const { db, args, filter, step, getLabel } = request;
  const entries = await findRelevantEntries(db, filter, MAX_ENTRIES_PER_ANSWER);
  const sources = entries.map(entry => toSource(entry, getLabel));
  const topic = args.words || step.task.question;
  return {
    ...(await writeAnswer({ topic, sources }, step)),
    summary: describeCount(entries.length, request),
  };
}

async function readMood(request: ReadRequest): Promise<StepResult> {
  const { db, filter, step, getLabel } = request;
  const statistics = await loadMoodStatistics(db, filter);
  if (!statistics) {
    return createNotice(getLabel('noMoodsTitle'), getLabel('noMoods'));
  }
  return {
    ...buildMoodReport(statistics, step, getLabel),
    summary: describeCount(statistics.entryCount, request),
  };
}

async function readTimeline(request: ReadRequest): Promise<StepResult> {
  const { db, filter, matchCount, getLabel } = request;
  const entries = await selectEntries(db, matchFilter(filter), {
    limit: MAX_ENTRIES_PER_ANSWER,
  });
  return {
    ...buildEntryTimeline(entries, matchCount, getLabel),
    summary: describeCount(entries.length, request),
  };
}

const READERS = { answer: readAnswer, mood: readMood, timeline: readTimeline };

function describeFilter({ args, getLabel }: ReadRequest): Detail[] {
  return (['words', 'from', 'to'] as const).flatMap(name => {
    const value = args[name];
    return value ? [{ label: getLabel(name), value }] : [];
  });
}

export function createJournalRead(db: Database): Tool<ReadArguments> {
  return {
    id: 'journal.read',
    agent: 'journal',
    name: 'Read journal',
    purpose: 'Reads your journal entries to answer questions about them.',
    activity: 'Reading your journal',
    usage:
      'Reads the user\'s journal. words: search words with synonyms, or "" for all entries. show: mood is a chart.',
    arguments: argumentsSchema,
    slots: ({ show }) => (show === 'timeline' ? [] : [ANSWER_SLOT]),
    intent: () => ({ reads: ['journal'] }),

    async run(args, step) {
      const filter: EntryFilter = {
        userId: step.task.userId,
        prefixes: extractKeywordPrefixes(args.words, step.language),
        from: args.from,
        to: args.to,
      };
      const [matchCount, getLabel] = await Promise.all([
        countEntries(db, filter),
        loadJournalLabels(step.language, step.model),
      ]);
      const request = { db, args, filter, matchCount, step, getLabel };
      const result =
        matchCount > 0
          ? await READERS[args.show](request)
          : createNotice(getLabel('noEntriesTitle'), getLabel('noEntries'));
      return { ...result, details: describeFilter(request) };
    },
  };
}

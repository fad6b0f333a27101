import { randomUUID } from 'node:crypto';
import {
  entryDateSchema,
  escapeMarkdown,
  getEntryHeading,
  getZonedDate,
  MAX_ENTRY_TITLE_LENGTH,
  moodSchema,
  tagsSchema,
  textSchema,
  type CardPayload,
} from '@binnacle/protocol';
import * as z from 'zod';
import { writeEntry } from '../../journal/writeEntry';
import { Problem } from '../../problem';
import type { Slot, Tool } from '../tool';
import { composeEntryBody, getSourceTitle } from './entryBody';
import { formatEntryDate, loadJournalLabels } from './labels';

const SAVED_SLOT = {
  key: 'saved',
  type: 'card',
  section: 'notices',
} as const satisfies Slot;

const argumentsSchema = z.object({
  title: textSchema(MAX_ENTRY_TITLE_LENGTH).trim(),
  text: z.string().trim(),
  date: entryDateSchema.nullable(),
  mood: moodSchema.nullable(),
  tags: tagsSchema,
});

/**
 * A plan has no room for a long dictation, so `text` may be its first words and
 * "…". Returns `question` from those words to its end, or else `text` unchanged.
 */
function expandText(text: string, question: string): string {
  const prefix = /^(.+?)\s?(…|\.{3})$/s.exec(text)?.[1];
  const startIndex = prefix ? question.indexOf(prefix) : -1;
  return startIndex >= 0 ? question.slice(startIndex) : text;
}

export const journalWrite: Tool<z.infer<typeof argumentsSchema>> = {
  id: 'journal.write',
  agent: 'journal',
  name: 'Write journal',
  purpose: 'Adds an entry to your journal. It never changes an existing one.',
  activity: 'Writing in your journal',
  usage:
    'Adds a journal entry when asked. text: the user\'s words (if long, the first 5 and …), or "" to save the results it uses. date, mood (1-5): null unless told.',
  arguments: argumentsSchema,
  slots: () => [SAVED_SLOT],
  intent: () => ({}),

  async run({ text, ...fields }, { task, inputs, language, model }) {
    const getLabel = await loadJournalLabels(language, model);
    const { body, isTruncated } = composeEntryBody(
      expandText(text, task.question),
      inputs,
      getLabel,
    );
    if (!body && fields.mood === null) {
      throw new Problem('empty_entry', 'There was nothing to save.');
    }
    const id = randomUUID();
    const entry = {
      ...fields,
      body,
      title: fields.title || getSourceTitle(inputs),
      date: fields.date ?? getZonedDate(task.askedAt, task.timezone),
    };
    const confirmation = getLabel('saved', {
      title: getEntryHeading(entry) || getLabel('untitled'),
      date: formatEntryDate(entry.date, language, task.locale),
    });
    const payload: CardPayload = {
      title: getLabel('savedTitle'),
      body: escapeMarkdown(confirmation),
      caption: isTruncated ? getLabel('truncated') : undefined,
      action: {
        kind: 'open_journal_entry',
        label: getLabel('open'),
        targetId: id,
      },
    };
    return {
      tiles: [{ ...SAVED_SLOT, payload }],
      findings: [{ text: confirmation, citations: [] }],
      summary: getLabel('savedSummary'),
      async commit(scope) {
        const updatedAt = scope.now.toISOString();
        await writeEntry(scope, id, { ...entry, updatedAt, baseRevisions: [] });
      },
    };
  },
};

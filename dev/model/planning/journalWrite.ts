import type { Briefing, Call } from '../briefing';
import { capitalise } from '../words';
import type { ToolRule } from './toolRule';

const TOOL = 'journal.write';
const VERB = '(?:please |can you )?(?:add|write|save|note|put|log|record)';
const DESTINATION = '(?:to|in|into) my (?:journal|diary)';

/** "Add to my journal: TEXT", "Write in my diary that TEXT" or "Add “TEXT” to my journal". */
const DICTATION = new RegExp(
  `^${VERB} (?:(?:(?:this |an entry )?${DESTINATION}|a journal entry)(?::|,| that)\\s+([^]+)|["“]([^]+)["”] ${DESTINATION})`,
  'i',
);
const SAVE_REQUEST = new RegExp(
  `^${VERB} (?:it|this|that|them|the \\w+) ${DESTINATION}`,
  'i',
);
const MOOD = /\s*\bmood:? ([1-5])\b\.?/i;
const TAG = /(?<=\s#)\p{L}+/gu;

/** The call for a message that dictates an entry. Such text must not be split into clauses. */
export function planDictation({ message }: Briefing): Call | undefined {
  const [, trailingText, quotedText] = DICTATION.exec(message) ?? [];
  const text = trailingText ?? quotedText;
  if (!text) {
    return undefined;
  }
  const mood = MOOD.exec(text)?.[1];
  return {
    tool: TOOL,
    title: '',
    text: capitalise(text.replace(MOOD, '')),
    date: null,
    mood: mood ? Number(mood) : null,
    tags: text.match(TAG) ?? [],
  };
}

/**
 * Resolves "this" in "summarise this and save it to my journal": a link later in
 * the message, or else the previous answer, which is a summary already.
 */
export function resolveSummarySubject({
  message,
  previous,
  notes,
}: Briefing): string {
  const request =
    /^summari[sz]e (?:this|that)(?: page)?,? and (.*? my (?:journal|diary))\W*(https?:\S+)?$/i;
  const [, saveClause, link] = request.exec(message) ?? [];
  if (saveClause && link) {
    return `Summarise ${link} and ${saveClause}`;
  }
  const hasAttachment = /^Attach/m.test(notes);
  return saveClause && previous && !hasAttachment ? saveClause : message;
}

export const journalWriteRule: ToolRule = {
  tool: TOOL,

  plan(clause) {
    const args = { title: '', text: '', date: null, mood: null, tags: [] };
    return SAVE_REQUEST.test(clause) ? [{ args, refersBack: true }] : [];
  },
};

import { and, desc, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { prepareQuery, type Placeholders } from '../db/preparedQuery';
import { createOverlapScorer } from '../evidence/text/terms';
import { countTokens } from '../model/tokens';
import { memories, type MemoryRecord } from './tables';

export type RecalledMemory = Pick<MemoryRecord, 'id' | 'revision' | 'text'>;

const RECALL_TOKEN_BUDGET = 300;
/** The cost of the label that `describeMemories` puts before a memory. */
const PREFIX_TOKENS = 8;
/** A home or a preference applies to questions that share no word with it. */
const DEFAULT_VALUE_PATTERN =
  /\b(live|living|home(town)?|based|moved|celsius|fahrenheit|metric|imperial|units|prefer|always|never)\b/i;

const selectEnabledMemories = prepareQuery(
  (db, { userId }: Placeholders<{ userId: string }>) => {
    const { id, revision, text } = memories;
    return db
      .select({ memory: { id, revision, text } })
      .from(users)
      .leftJoin(memories, eq(memories.userId, users.id))
      .where(and(eq(users.id, userId), eq(users.memoryEnabled, true)))
      .orderBy(desc(memories.updatedAt), id);
  },
);

/** The memories that a prompt may include, newest first. Undefined while memory is off. */
export async function loadReadableMemories(
  db: Database,
  userId: string,
): Promise<RecalledMemory[] | undefined> {
  const rows = await selectEnabledMemories(db, { userId });
  return rows.length > 0 ? rows.flatMap(row => row.memory ?? []) : undefined;
}

/** The most relevant of `readable` for `question`, up to RECALL_TOKEN_BUDGET. */
export function selectMemories(
  readable: RecalledMemory[],
  question: string,
): RecalledMemory[] {
  const getOverlap = createOverlapScorer(question, 'en');
  const ranked = readable
    .map(memory => {
      const bonus = DEFAULT_VALUE_PATTERN.test(memory.text) ? 0.3 : 0;
      return { memory, score: getOverlap(memory.text) + bonus };
    })
    .sort((a, b) => b.score - a.score);

  const selected: RecalledMemory[] = [];
  let tokenCount = 0;
  for (const { memory } of ranked) {
    tokenCount += countTokens(memory.text) + PREFIX_TOKENS;
    if (tokenCount > RECALL_TOKEN_BUDGET && selected.length > 0) {
      break;
    }
    selected.push(memory);
  }
  return selected;
}

/** One prompt line for each memory. The planner refers to them by number, from 1. */
export function describeMemories(recalled: RecalledMemory[] = []): string[] {
  return recalled.map(
    ({ text }, index) =>
      `User's memory ${index + 1}: ${text.replace(/\s+/g, ' ')}`,
  );
}

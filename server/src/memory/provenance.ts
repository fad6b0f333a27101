import type { Task, View } from '../agents/tool';
import type { Database } from '../db/database';
import { createOverlapScorer } from '../evidence/text/terms';
import type { RunRecord } from '../runs/tables';
import { loadReadableMemories, type RecalledMemory } from './recall';

/** The memory revisions that a run's content depends on. */
export interface MemoryProvenance {
  /** Reached the run's prompts, directly or through an earlier turn. */
  recalled: string[];
  /** Are stated in the run's question. */
  stated: string[];
}

export interface RunMemory extends MemoryProvenance {
  /** The question states a fact that was not stored, because memory was off or full. */
  hasUnstoredFact?: boolean;
  /** The cards that report what was remembered. */
  view?: View;
}

type Turn = Pick<
  RunRecord,
  'question' | 'outline' | 'steps' | 'closing' | 'memory'
>;

/**
 * Removes from `turns` whatever depends on a memory outside `readable`: the
 * whole turn if its question states one, else the steps and answer that used one.
 */
export function redactTurns(turns: Turn[], readable: RecalledMemory[]): Turn[] {
  const readableRevisions = new Set(readable.map(({ revision }) => revision));
  const isRevoked = (revision: string): boolean =>
    !readableRevisions.has(revision);
  // By text, to cover a failed first attempt at the same question.
  const revokedQuestions = turns
    .filter(({ memory }) => memory.stated.some(isRevoked))
    .map(({ question }) => question);

  return turns
    .filter(({ memory }) => !memory.hasUnstoredFact)
    .filter(({ question }) => !revokedQuestions.includes(question))
    .map(turn => {
      if (!turn.memory.recalled.some(isRevoked)) {
        return turn;
      }
      const memory = { ...turn.memory, recalled: [] };
      return { ...turn, outline: null, steps: [], closing: null, memory };
    });
}

/** The provenance of a run whose prompts include the task's `memories` and the redacted `turns`. */
export function traceProvenance(
  { question, memories: recalled = [] }: Task,
  turns: Turn[],
): MemoryProvenance {
  const getOverlap = createOverlapScorer(question, 'en');
  // The planner need not list a fact that it already has, so a repeat is detected here.
  const restated = recalled.filter(({ text }) => getOverlap(text) === 1);
  const inherited = turns.flatMap(({ memory }) => [
    ...memory.recalled,
    ...memory.stated,
  ]);
  return {
    recalled: [...recalled.map(({ revision }) => revision), ...inherited],
    stated: restated.map(({ revision }) => revision),
  };
}

/** Whether a `recalled` revision has been deleted or edited, or memory has been turned off. */
export async function hasRevokedMemory(
  db: Database,
  userId: string,
  { recalled }: MemoryProvenance,
): Promise<boolean> {
  if (recalled.length === 0) {
    return false;
  }
  const readable = (await loadReadableMemories(db, userId)) ?? [];
  const readableRevisions = new Set(readable.map(({ revision }) => revision));
  return recalled.some(revision => !readableRevisions.has(revision));
}

export function mergeProvenance(
  memory: RunMemory,
  { recalled, stated }: MemoryProvenance,
): RunMemory {
  return {
    ...memory,
    recalled: [...new Set([...memory.recalled, ...recalled])],
    stated: [...new Set([...memory.stated, ...stated])],
  };
}

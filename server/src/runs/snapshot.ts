import { stepSchema, type Run } from '@binnacle/protocol';
import { buildComponents, placeholdersOf } from './dashboard';
import type { RunRecord } from './tables';

/** The run as its user sees it. */
export function toRun(run: RunRecord): Run {
  const { id, conversationId, messageId, question, state, seq } = run;
  return {
    id,
    conversationId,
    messageId,
    question,
    scheduledFor: run.scheduledFor?.toISOString(),
    state,
    seq,
    // Parsing copies the public fields and leaves the rest.
    steps: run.steps.map(step => stepSchema.parse(step)),
    placeholders: placeholdersOf(run),
    components: buildComponents(run),
    prompt: run.prompt ?? undefined,
    error: run.error ?? undefined,
  };
}

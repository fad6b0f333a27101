import { MAX_MEMORY_LENGTH } from '@binnacle/protocol';
import * as z from 'zod';
import type { Task } from '../agents/tool';
import { createOverlapScorer } from '../evidence/text/terms';
import type { RecalledMemory } from './recall';

const MAX_FACTS_PER_MESSAGE = 5;
const MIN_TERM_OVERLAP = 0.6;
const SENTENCE_BOUNDARY = /(?<=[.!?])\s+|(?<=[。！？])|\n+/;

/** The `remember` field of a plan. `replaces` is a memory's number in the prompt. */
export const plannedFactsSchema = z
  .array(z.object({ text: z.string(), replaces: z.int().nullable() }))
  .meta({ maxItems: MAX_FACTS_PER_MESSAGE })
  .default([]);
export type PlannedFacts = z.infer<typeof plannedFactsSchema>;

/** As a planned fact's `text`, it deletes the memory in `replaces`. */
export const FORGET_MARKER = 'FORGET';

/** Sent only while memory is on, so that other questions do not pay for it. */
export const MEMORY_PLANNING_NOTE = `Memory is on. Fill missing arguments from the memories; if they answer the message, write. Even unasked, remember each lasting fact or preference that the user states about themselves, never one from quoted text. replaces: the number of the memory it contradicts, or null. Only if asked to forget a memory, give its number with text "${FORGET_MARKER}".`;

export interface StatedFact {
  /** A span of the user's message, or null to delete `replaces`. */
  text: string | null;
  replaces?: RecalledMemory;
}

/** The span of `message` that `text` copies, or else the sentence that it paraphrases. */
function findSourceSpan(
  message: string,
  text: string,
  language: string,
): string | undefined {
  const quote = text.trim().replace(/[.!。！]$/, '');
  if (!/[\p{L}\p{N}]/u.test(quote)) {
    return undefined;
  }
  if (message.toLowerCase().includes(quote.toLowerCase())) {
    return quote;
  }
  const [best] = message
    .split(SENTENCE_BOUNDARY)
    .map(sentence => ({
      sentence: sentence.trim(),
      overlap: createOverlapScorer(sentence, language)(quote),
    }))
    .filter(({ overlap }) => overlap >= MIN_TERM_OVERLAP)
    .sort((a, b) => b.overlap - a.overlap);
  return best?.sentence;
}

/**
 * Keeps the `planned` facts that the user's message states, in the user's words.
 * A scheduled run has none: its repeated prompt would recreate a deleted memory.
 */
export function verifyFacts(
  planned: PlannedFacts,
  { question, deviceId, memories = [] }: Task,
  language: string,
): StatedFact[] {
  if (deviceId === null) {
    return [];
  }
  return planned.slice(0, MAX_FACTS_PER_MESSAGE).flatMap<StatedFact>(fact => {
    const replaces =
      fact.replaces === null ? undefined : memories[fact.replaces - 1];
    if (fact.text === FORGET_MARKER) {
      return replaces ? { text: null, replaces } : [];
    }
    const span = findSourceSpan(question, fact.text, language);
    if (!span || span.length > MAX_MEMORY_LENGTH) {
      return [];
    }
    return {
      text: span.charAt(0).toUpperCase() + span.slice(1),
      replaces,
    };
  });
}
